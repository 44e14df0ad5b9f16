import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {beforeAll, expect, test} from 'vitest';
import {startTestServer} from '../../../test/support/testServer';

const SCRIPT_NAME = 'main.0123abcd.js';
let server;

beforeAll(async () => {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'feltside-web-'));
  await writeFile(path.join(webDirectory, 'index.html'), '<title>Feltside</title>');
  await writeFile(path.join(webDirectory, SCRIPT_NAME), 'start()');
  await writeFile(path.join(webDirectory, `${SCRIPT_NAME}.br`), brotliCompressSync('start()'));
  server = await startTestServer({webDirectory});
  return async () => {
    await server.stop();
    await rm(webDirectory, {recursive: true});
  };
});

test('a hashed script is served compressed and immutable', async () => {
  const response = await fetch(`${server.url}/${SCRIPT_NAME}`, {
    headers: {'accept-encoding': 'br'},
  });

  expect(response.headers.get('content-encoding')).toBe('br');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toBe('start()');
});

test("an app's page gets index.html, which is always revalidated", async () => {
  const response = await fetch(`${server.url}/wallets`, {headers: {accept: 'text/html'}});

  expect(response.headers.get('cache-control')).toBe('no-cache');
  expect(await response.text()).toBe('<title>Feltside</title>');
});

test('an unknown API path gets a JSON error', async () => {
  const response = await fetch(`${server.url}/api/unknown`, {headers: {accept: 'text/html'}});

  expect(await response.json()).toMatchObject({code: 'not_found'});
});
