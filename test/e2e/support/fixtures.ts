import {test as baseTest, expect, type BrowserContextOptions, type Page} from '@playwright/test';
import {createSignedInStorage} from '../../support/signedInStorage';
import type {TestServer, TestServerOptions} from '../../support/testServer';
import {startAppServer} from './appServer';

interface OpenAppOptions extends BrowserContextOptions {
  /** Omit to start signed out. */
  user?: {token: string};
  /** Null leaves the page blank, so that a test can add scripts before it navigates. */
  path?: string | null;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  /** A server and an empty database for this test alone. */
  server: TestServer;
  /** Opens the app in a new browser context, which stands for one device. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, {option: true}],

  server: async ({serverOptions}, provide) => {
    const server = await startAppServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  openApp: async ({browser, server}, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async ({user, path = '/', ...contextOptions} = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: user && createSignedInStorage(server.url, user.token),
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      const page = await context.newPage();
      if (path !== null) {
        await page.goto(path);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export {expect};
