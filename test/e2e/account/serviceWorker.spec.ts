import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {TEST_APP_DIRECTORY} from '../support/appServer';
import {test as baseTest, expect} from '../support/fixtures';
import {waitForServiceWorker} from './offlineStorage';

/** The server gets its own copy of the build, which a test can replace. */
const test = baseTest.extend({
  serverOptions: async ({}, provide) => {
    const webDirectory = await mkdtemp(path.join(tmpdir(), 'feltside-web-'));
    await cp(TEST_APP_DIRECTORY, webDirectory, {recursive: true});
    await provide({webDirectory});
    await rm(webDirectory, {recursive: true});
  },
});

/** Deploys a release that has a new page and none of the previous static files. */
async function deployNextRelease(webDirectory) {
  const workerPath = path.join(webDirectory, 'service-worker.js');
  const workerSource = await readFile(workerPath, 'utf8');
  await writeFile(workerPath, workerSource.replace(/\/static\/[\w.~-]+/g, '/next.js'));
  await writeFile(path.join(webDirectory, 'next.js'), '');
  await writeFile(path.join(webDirectory, 'index.html'), '<h1>Next release</h1>');
  await rm(path.join(webDirectory, 'static'), {recursive: true});
}

async function installUpdate(page) {
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
}

async function clearHttpCache(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

async function openInstalledApp(server, openApp) {
  const page = await openApp({
    user: await server.createUser(),
    path: '/wallets',
    serviceWorkers: 'allow',
  });
  await waitForServiceWorker(page);
  return page;
}

test('the manifest is valid', async ({openApp}) => {
  const page = await openApp();
  const session = await page.context().newCDPSession(page);

  const {errors, data} = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({name: 'Feltside', display: 'standalone'});
});

test("the worker does not answer for the server's own paths", async ({server, openApp}) => {
  const page = await openInstalledApp(server, openApp);

  for (const url of ['/api/config', '/socket.io/', '/.well-known/assetlinks.json', '/dev/outbox']) {
    const response = await page.goto(url);
    expect(response.fromServiceWorker(), url).toBe(false);
  }
});

test('an open page still loads its screens after a release', async ({server, openApp}) => {
  const page = await openInstalledApp(server, openApp);
  await deployNextRelease(server.parts.webDirectory);
  await installUpdate(page);
  await clearHttpCache(page);

  await page.getByRole('tab', {name: 'Profile'}).click();

  await expect(page.getByRole('button', {name: 'Edit profile'})).toBeVisible();
});

test('a reload gets the new release', async ({server, openApp}) => {
  const page = await openInstalledApp(server, openApp);
  await deployNextRelease(server.parts.webDirectory);

  await page.goto('/');

  await expect(page.getByRole('heading', {name: 'Next release'})).toBeVisible();
});
