import fastify from 'fastify';
import {expect, test} from 'vitest';
import {registerAppAssociation} from './appAssociation';

const APPLE_FILE = '/.well-known/apple-app-site-association';
const ANDROID_FILE = '/.well-known/assetlinks.json';
const SETTINGS = {
  IOS_APP_ID: 'ABCDE12345.app.feltside',
  ANDROID_PACKAGE: 'app.feltside',
  ANDROID_CERT_FINGERPRINTS: [Array(32).fill('AB').join(':')],
};

function fetchFile(url, settings = SETTINGS) {
  const app = fastify();
  registerAppAssociation(app, settings);
  return app.inject(url);
}

test.each([APPLE_FILE, ANDROID_FILE])('%s is JSON, without a redirect', async url => {
  const {statusCode, headers} = await fetchFile(url);

  expect(statusCode).toBe(200);
  expect(headers['content-type']).toMatch(/^application\/json/);
});

test('the Apple file gives invite links to IOS_APP_ID', async () => {
  const {applinks} = (await fetchFile(APPLE_FILE)).json();

  expect(applinks.details).toEqual([
    {appIDs: [SETTINGS.IOS_APP_ID], components: expect.arrayContaining([{'/': '/i/*'}])},
  ]);
});

test('the Android file names the package and its certificates', async () => {
  expect((await fetchFile(ANDROID_FILE)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.feltside',
        sha256_cert_fingerprints: SETTINGS.ANDROID_CERT_FINGERPRINTS,
      },
    },
  ]);
});

test('without settings the files associate no app', async () => {
  const settings = {ANDROID_PACKAGE: 'app.feltside', ANDROID_CERT_FINGERPRINTS: []};

  expect((await fetchFile(APPLE_FILE, settings)).json()).toEqual({applinks: {details: []}});
  expect((await fetchFile(ANDROID_FILE, settings)).json()).toEqual([]);
});
