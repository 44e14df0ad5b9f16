import {test as baseTest} from 'vitest';
import {startTestServer, type TestServer} from './testServer';

/** Vitest's `test` with a `server` fixture. The tests of one file share the server and its clock. */
export const test = baseTest.extend<{server: TestServer}>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'file'},
  ],
});
