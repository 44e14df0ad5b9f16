import {once} from 'node:events';
import {connect} from 'node:net';
import {accountRoutes, APP_PATHS, buildPath, inviteRoutes} from '@feltside/contract';
import {beforeAll, expect, onTestFinished} from 'vitest';
import {createApiClient} from '../../dev/server/apiClient';
import {buildServer} from '../../scripts/buildServer';
import {generateInviteCode} from '../../server/src/invites/generateInviteCode';
import {findFreePort} from '../support/findFreePort';
import {spawnReleaseProcess} from '../support/releaseProcess';
import {test} from '../support/serverTest';
import {startSmtpInbox} from '../support/smtpInbox';

const RELEASE_DIRECTORY = '.cache/release-test';

beforeAll(() => buildServer(RELEASE_DIRECTORY));

/** Runs the release on the database of `server`, which tests use only for seeding. */
async function spawnRelease(server, environment = {}) {
  await server.sweeper.stop();
  const release = spawnReleaseProcess(RELEASE_DIRECTORY, {
    DATABASE_URL: server.context.settings.DATABASE_URL,
    PORT: String(await findFreePort()),
    ...environment,
  });
  onTestFinished(() => release.stop('SIGKILL'));
  return release;
}

async function startRelease(server, environment = {}) {
  const release = await spawnRelease(server, environment);
  await release.waitUntilReady();
  return release;
}

/** Deals a heads-up hand in which `players[0]` acts first. */
async function startHand(server, release) {
  const club = await server.createClub();
  const {id: tableId} = await server.createTable(club);
  const players = [];
  for (const displayName of ['Ana', 'Ben']) {
    const user = await server.createMember(club, {displayName, chips: 1000});
    players.push(await server.connectPlayer(user, release.url));
    await players.at(-1).sit(tableId, 400);
  }
  await Promise.all(players.map(player => player.waitForView(tableId, view => view.hand)));
  return {tableId, players};
}

test.for([
  {name: 'SMTP_URL', value: '', message: /^SMTP_URL is not set$/m},
  {
    name: 'DATABASE_URL',
    value: 'postgres://feltside:secret@127.0.0.1:FREE_PORT/feltside',
    message: /^DATABASE_URL is not usable: connect ECONNREFUSED/m,
  },
  {
    name: 'REDIS_URL',
    value: 'redis://:secret@127.0.0.1:FREE_PORT',
    message: /^REDIS_URL is not usable: connect ECONNREFUSED/m,
  },
  {name: 'PORT', value: 'BUSY_PORT', message: /^PORT is not usable: listen EADDRINUSE/m},
])('$name=$value stops the start and is named', async ({name, value, message}, {server}) => {
  const release = await spawnRelease(server, {
    [name]: value
      .replace('FREE_PORT', String(await findFreePort()))
      .replace('BUSY_PORT', new URL(server.url).port),
  });

  expect(await release.waitForExit()).toBe(1);
  expect(release.getOutput()).toMatch(message);
  expect(release.getOutput()).not.toContain('secret');
});

test.for([
  {signal: 'SIGTERM', exitCode: 0},
  {signal: 'SIGKILL', exitCode: null},
])(
  'a hand continues with the same cards after $signal and a restart',
  async ({signal, exitCode}, {server}) => {
    const release = await startRelease(server);
    const {tableId, players} = await startHand(server, release);
    await players[0].play(tableId, 'call');
    await players[1].play(tableId, 'check');
    await players[1].play(tableId, 20);
    const {me, hand: flop} = players[1].views.get(tableId);

    expect(await release.stop(signal)).toBe(exitCode);
    await startRelease(server, {PORT: new URL(release.url).port});

    await players[0].play(tableId, 'call');
    const view = await players[1].waitForView(tableId, ({hand}) => hand.street === 'turn');
    expect(view).toMatchObject({
      hand: {number: 1, totalPot: 60, board: [...flop.board, expect.any(String)]},
      me: {cards: me.cards},
    });
  },
);

test('SIGTERM does not wait for a connection that sends nothing', async ({server}) => {
  const release = await startRelease(server);
  const {hostname, port} = new URL(release.url);
  const connection = connect(Number(port), hostname).on('error', () => {});
  await once(connection, 'connect');
  await release.waitUntilReady();

  expect(await release.stop('SIGTERM')).toBe(0);
});

test('the logs hold no token, code or hole card', async ({server}) => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.stop);
  const release = await startRelease(server, {SMTP_URL: inbox.url, LOG_LEVEL: 'debug'});
  const call = createApiClient(release.url);
  const email = 'ana@feltside.test';
  await call(accountRoutes.sendCode, {body: {email}});
  const code = inbox.getLatestCode();
  const {token} = await call(accountRoutes.signIn, {body: {email, code}});
  await createApiClient(release.url, token)(accountRoutes.getUser);
  const inviteCode = generateInviteCode();
  await fetch(release.url + buildPath(APP_PATHS.invite, {code: inviteCode}));
  await fetch(release.url + buildPath(inviteRoutes.get.path, {code: inviteCode}));
  // A failed write is logged, and its parameters hold the cards.
  const {tableId, players} = await startHand(server, release);
  await server.context.driver.query(`ALTER TABLE tables ADD CHECK (id <> '${tableId}') NOT VALID`);
  await expect(players[0].play(tableId, 'fold')).rejects.toMatchObject({code: 'internal_error'});

  await release.stop();

  const output = release.getOutput();
  expect(output).toContain('violates check constraint');
  const words = [token, code, inviteCode, players[0].socket.auth.token];
  expect(output).not.toMatch(new RegExp(`(?<![\\d.:])(${words.join('|')})`));
  expect(output).not.toMatch(
    new RegExp(`"(${players[0].views.get(tableId).me.cards.join('|')})\\b`),
  );
});
