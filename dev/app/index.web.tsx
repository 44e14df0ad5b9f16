import {App} from '../../App';
import type {Platform} from '../../src/platform/types';
import {createWebPlatform} from '../../src/platform/web/createWebPlatform';
import {mountApp} from '../../src/platform/web/mountApp';
import {createBrowserPushService} from './createBrowserPushService';
import {DevSignInPanel} from './DevSignInPanel';

const platform: Platform = {
  ...createWebPlatform(),
  push: createBrowserPushService(),
  SignInAccessory: DevSignInPanel,
};

mountApp(<App platform={platform} />);
