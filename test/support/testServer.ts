import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {createApiClient} from '../../dev/server/apiClient';
import {dropDatabase, prepareDatabase} from '../../dev/server/localDatabase';
import {createOutbox} from '../../dev/server/outbox';
import {seedClub, seedEvent, seedMember, seedUser} from '../../dev/server/seed/factories';
import {createAuthSession} from '../../server/src/accounts/authSessions';
import {readServerSettings} from '../../server/src/settings';
import {startServer, type ServerParts} from '../../server/src/startServer';
import {findFreePort} from './findFreePort';
import {createTestClock} from './testClock';
import {createTestDatabaseUrl} from './testDatabase';

export interface TestServerOptions extends Partial<Omit<ServerParts, 'settings'>> {
  /** Overrides settings, by their names in .env.example. */
  environment?: Record<string, string>;
}

/** Starts the real server on a free port, with a database of its own and a test clock. */
export async function startTestServer({environment, ...partOverrides}: TestServerOptions = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = readServerSettings({
    DATABASE_URL: createTestDatabaseUrl(),
    DATABASE_POOL_SIZE: '5',
    PORT: String(port),
    PUBLIC_URL: url,
    OPERATOR_EMAIL: 'operator@feltside.test',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const clock = createTestClock();
  const outbox = createOutbox();
  const parts = {
    settings,
    clock,
    mailer: outbox,
    webDirectory: path.join(__dirname, '../../public'),
    ...partOverrides,
  };

  await prepareDatabase(settings.DATABASE_URL);
  let running = await startServer(parts);

  /** A signed-in user with a profile. `call(route, input)` sends a request as that user. */
  async function createUser(profile = {}) {
    const email = `${randomUUID()}@feltside.test`;
    const user = await seedUser(running.context, {email, displayName: 'Alex', ...profile});
    const {token} = await createAuthSession(running.context, user.email);
    return {...user, token, call: createApiClient(url, token)};
  }

  return {
    url,
    parts,
    clock,
    outbox,
    get context() {
      return running.context;
    },
    /** Sends a request without a token. */
    call: createApiClient(url),
    createUser,

    /** A club, with its signed-in `manager`. */
    async createClub(values = {}) {
      const manager = await createUser({displayName: 'Marta'});
      return {...(await seedClub(running.context, manager.id, values)), manager};
    },

    /** A new user with a membership. Takes `chips`, `role`, `status` and profile fields. */
    async createMember(club, {chips, role, status, ...profile} = {}) {
      const user = await createUser(profile);
      await seedMember(running.context, club.id, user.id, {chips, role, status});
      return user;
    },

    createEvent: (club, values = {}) => seedEvent(running.context, club, values),

    /** Advances the clock, then processes every deadline that has passed. */
    async advanceClock(durationMs: number) {
      clock.advance(durationMs);
      await running.sweeper.runAll();
    },

    /** Replaces the server with a new one on the same port and database. */
    async restart({downtimeMs = 0} = {}) {
      await running.stop();
      clock.advance(downtimeMs);
      running = await startServer(parts);
    },

    async stop() {
      await running.stop();
      await dropDatabase(settings.DATABASE_URL);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
