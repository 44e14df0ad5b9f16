module.exports = {
  dependencies: {
    // Only the dev entry calls Notifee. Android cannot link it per build type, because the
    // generated PackageList is shared; android/app/src/release removes its permissions instead.
    '@notifee/react-native': {platforms: {ios: {configurations: ['Debug']}}},
  },
};
