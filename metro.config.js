const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Checkouts share Metro's cache, and a cached `import()` holds its checkout's absolute path.
  cacheVersion: __dirname,
  server: {
    // Debug builds request a bundle per `import()`. Loading expo-audio installs Expo's bundle
    // loader, which throws unless Expo's CLI serves the app, so everything goes in one bundle.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
