import {randomUUID} from 'node:crypto';
import {accountRoutes, walletRoutes} from '@feltside/contract';
import {expect, vi} from 'vitest';
import {createApiClient} from '../../../dev/server/apiClient';
import {connectSocket, waitForEvent} from '../../../test/support/connectSocket';
import {test} from '../../../test/support/serverTest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../clock';
import {authSessions, signInCodes} from './schema';

const createEmail = () => `${randomUUID()}@example.com`;
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(server, email, language = 'en') {
  await server.call(accountRoutes.sendCode, {body: {email, language}});
  return server.outbox.mails[0].text.match(/\d{6}/)[0];
}

function signIn(server, email, code) {
  return server.call(accountRoutes.signIn, {body: {email, code}});
}

function guessInParallel(server, email, code, guessCount) {
  return Promise.all(
    Array.from({length: guessCount}, () =>
      signIn(server, email, getWrongCode(code)).catch(error => error.code),
    ),
  );
}

test('a mailed code signs in a new user without a profile', async ({server}) => {
  const email = createEmail();
  const {token} = await signIn(server, email, await requestCode(server, email));
  const user = await createApiClient(server.url, token)(accountRoutes.getUser);
  expect(user).toEqual({id: expect.any(String), email, profile: null});
});

test('case and spaces in the address and the code are ignored', async ({server}) => {
  const code = await requestCode(server, '  Ana.Paz@Example.COM ');
  const {user} = await signIn(
    server,
    'ana.paz@EXAMPLE.com',
    ` ${code.slice(0, 3)} ${code.slice(3)}`,
  );
  expect(user.email).toBe('ana.paz@example.com');
});

test('the mail is in the requested language', async ({server}) => {
  await requestCode(server, createEmail(), 'es');
  expect(server.outbox.mails[0].subject).toContain('es tu código');
});

test('a code works once', async ({server}) => {
  const email = createEmail();
  const code = await requestCode(server, email);
  await signIn(server, email, code);
  await expect(signIn(server, email, code)).rejects.toMatchObject({code: 'code_expired'});
});

test('a code expires after 10 minutes', async ({server}) => {
  const email = createEmail();
  const code = await requestCode(server, email);
  await server.advanceClock(10 * MINUTE_MS);
  await expect(signIn(server, email, code)).rejects.toMatchObject({code: 'code_expired'});
});

test('only 5 of many parallel guesses are checked', async ({server}) => {
  const email = createEmail();
  const errorCodes = await guessInParallel(server, email, await requestCode(server, email), 12);
  expect(errorCodes.filter(code => code === 'code_incorrect')).toHaveLength(5);
});

test('resending allows at most 20 failures a day', async ({server}) => {
  const email = createEmail();
  for (let sendIndex = 0; sendIndex < 4; sendIndex++) {
    await guessInParallel(server, email, await requestCode(server, email), 5);
  }
  await server.advanceClock(2 * HOUR_MS);
  await expect(requestCode(server, email)).rejects.toMatchObject({code: 'code_attempt_limit'});
});

test('an address receives at most 5 codes an hour', async ({server}) => {
  const email = createEmail();
  for (let sendIndex = 0; sendIndex < 5; sendIndex++) {
    await requestCode(server, email);
  }
  await expect(requestCode(server, email)).rejects.toMatchObject({code: 'code_send_limit'});
});

test('a failed send leaves the previous code valid', async ({server}) => {
  const email = createEmail();
  const code = await requestCode(server, email);
  vi.spyOn(server.context.logger, 'error').mockImplementationOnce(() => {});
  vi.spyOn(server.outbox, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
  await expect(requestCode(server, email)).rejects.toMatchObject({code: 'mail_unavailable'});
  await expect(signIn(server, email, code)).resolves.toHaveProperty('token');
});

test('codes and tokens are stored hashed', async ({server}) => {
  const {token} = await server.createUser();
  const code = await requestCode(server, createEmail());
  const {database} = server.context;
  const rows = [
    ...(await database.select().from(signInCodes)),
    ...(await database.select().from(authSessions)),
  ];
  const storedValues = rows.flatMap(Object.values);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(token);
});

test('a token expires after 90 days without use', async ({server}) => {
  const user = await server.createUser();
  await server.advanceClock(90 * DAY_MS);
  await expect(user.call(accountRoutes.getUser)).rejects.toMatchObject({status: 401});
});

test('using a token extends its lifetime', async ({server}) => {
  const user = await server.createUser();
  await server.advanceClock(89 * DAY_MS);
  await user.call(accountRoutes.getUser);
  await server.advanceClock(89 * DAY_MS);
  await expect(user.call(accountRoutes.getUser)).resolves.toMatchObject({id: user.id});
});

test('player routes require a profile', async ({server}) => {
  const email = createEmail();
  const {token} = await signIn(server, email, await requestCode(server, email));
  await expect(createApiClient(server.url, token)(walletRoutes.list)).rejects.toMatchObject({
    code: 'profile_required',
  });
});

test('signing out disconnects the socket', async ({server}) => {
  const user = await server.createUser();
  const disconnection = waitForEvent(await connectSocket(server.url, user.token), 'disconnect');
  await user.call(accountRoutes.signOut);
  expect(await disconnection).toBe('io server disconnect');
});

test('a revoked token cannot open a socket', async ({server}) => {
  const user = await server.createUser();
  await user.call(accountRoutes.signOut);
  await expect(connectSocket(server.url, user.token)).rejects.toThrow('unauthenticated');
});
