import {accountRoutes} from '@feltside/contract';
import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../../../test/support/testServer';
import {RATE_LIMITS} from './limits';

const LIMITED_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

/** Spends the sign-in limit as LIMITED_ADDRESS. Returns a function that sends an empty request. */
async function exhaustSignInLimit(environment) {
  const server = await startTestServer({environment});
  onTestFinished(server.stop);
  const sendRequest = forwardedFor =>
    fetch(server.url + accountRoutes.signIn.path, {
      method: 'POST',
      headers: {'x-forwarded-for': forwardedFor},
    });
  for (let count = 0; count < RATE_LIMITS.signIn.max; count += 1) {
    expect(await (await sendRequest(LIMITED_ADDRESS)).json()).toMatchObject({
      code: 'invalid_input',
    });
  }
  return sendRequest;
}

test('behind a trusted proxy, a limit applies to the address that the proxy appended', async () => {
  const sendRequest = await exhaustSignInLimit({TRUSTED_PROXIES: '127.0.0.0/8'});

  expect((await sendRequest(`${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`)).status).toBe(429);
  expect((await sendRequest(`${LIMITED_ADDRESS}, ${OTHER_ADDRESS}`)).status).toBe(400);
});

test('without a trusted proxy, X-Forwarded-For does not lift a limit', async () => {
  const sendRequest = await exhaustSignInLimit({});

  const response = await sendRequest(OTHER_ADDRESS);

  expect(await response.json()).toMatchObject({code: 'rate_limited'});
  expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
});
