import {App} from './App';
import {createWebPlatform} from './src/platform/web/createWebPlatform';
import {mountApp} from './src/platform/web/mountApp';

mountApp(<App platform={createWebPlatform()} />);
