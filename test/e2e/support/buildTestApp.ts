import {DEV_WEB_ENTRY} from '../../../dev/server/webServer';
import {buildWeb} from '../../../scripts/buildWeb';
import {TEST_APP_DIRECTORY} from './appServer';

/** Builds the dev entry once for all browser tests, in production mode without minifying. */
export default async function buildTestApp() {
  await buildWeb({entry: DEV_WEB_ENTRY, outputPath: TEST_APP_DIRECTORY, minimize: false});
}
