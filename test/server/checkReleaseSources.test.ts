import path from 'node:path';
import {expect, test} from 'vitest';
import {checkReleaseSources} from '../../scripts/checkReleaseSources';

test.each([
  'dev/server/outbox.ts',
  'test/support/testClock.ts',
  'src/store/session.test.ts',
  'node_modules/@notifee/react-native/dist/index.js',
])('a bundle that holds %s is refused', sourcePath => {
  expect(() => checkReleaseSources('web', ['App.tsx', path.resolve(sourcePath)])).toThrow(
    `The web bundle holds development modules: ${sourcePath}`,
  );
});

test("a library's own dev directory is allowed", () => {
  expect(() => checkReleaseSources('web', ['node_modules/library/dev/index.js'])).not.toThrow();
});
