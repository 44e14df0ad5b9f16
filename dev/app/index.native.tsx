import '../../src/platform/native/setUpRuntime';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name as appName} from '../../app.json';
import {
  createNativePlatform,
  type BuildSettings,
} from '../../src/platform/native/createNativePlatform';
import type {Platform} from '../../src/platform/types';
import {createNotifeePushService} from './createNotifeePushService';
import {DevSignInPanel} from './DevSignInPanel';

const push = createNotifeePushService();

function DevRoot(buildSettings: BuildSettings) {
  const [platform] = useState<Platform>(() => ({
    ...createNativePlatform(buildSettings),
    push,
    SignInAccessory: DevSignInPanel,
  }));
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
