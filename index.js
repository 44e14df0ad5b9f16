import './src/platform/native/setUpRuntime';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/platform/native/createNativePlatform';

function Root(buildSettings) {
  const [platform] = useState(() => createNativePlatform(buildSettings));
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
