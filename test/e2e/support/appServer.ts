import path from 'node:path';
import {registerDevRoutes} from '../../../dev/server/devRoutes';
import {startTestServer, type TestServerOptions} from '../../support/testServer';

export const TEST_APP_DIRECTORY = path.join(__dirname, '../../../.cache/test-app');

/** A test server that also serves the web app and the routes of its dev entry. */
export function startAppServer(options: TestServerOptions = {}) {
  return startTestServer({
    webDirectory: TEST_APP_DIRECTORY,
    registerExtraRoutes: (app, context) => registerDevRoutes(app, context, context.mailer),
    ...options,
  });
}
