import {buildWeb} from '../../../scripts/buildWeb';
import {TEST_APP_DIRECTORY} from './appServer';

/** Builds the app once for all browser tests, in production mode without minifying. */
export default async function buildTestApp() {
  await buildWeb({
    entry: 'test/e2e/support/index.web.js',
    outputPath: TEST_APP_DIRECTORY,
    minimize: false,
  });
}
