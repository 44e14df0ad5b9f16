import {App} from './App';
import {createWebPlatform} from './src/platform/web/createWebPlatform';
import {mountApp} from './src/platform/web/mountApp';
import {registerServiceWorker} from './src/platform/web/registerServiceWorker';

mountApp(<App platform={createWebPlatform()} />);
registerServiceWorker();
