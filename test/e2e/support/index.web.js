// The dev entry with the release's service worker, which would defeat live reload in development.
import '../../../dev/app/index.web';
import {registerServiceWorker} from '../../../src/platform/web/registerServiceWorker';

registerServiceWorker();
