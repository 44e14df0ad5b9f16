import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {getNextDeadline, type PublicTable} from '@feltside/poker';
import {createApiClient} from '../../dev/server/apiClient';
import {dropDatabase, prepareDatabase} from '../../dev/server/localDatabase';
import {createOutbox} from '../../dev/server/outbox';
import {
  seedClub,
  seedEvent,
  seedMember,
  seedTable,
  seedUser,
} from '../../dev/server/seed/factories';
import {createAuthSession} from '../../server/src/accounts/authSessions';
import {clubPaymentGateway} from '../../server/src/payments/clubPaymentGateway';
import {readServerSettings} from '../../server/src/settings';
import {startServer, type ServerParts} from '../../server/src/startServer';
import {shuffleDeckSecurely} from '../../server/src/tables/shuffle';
import {loadTable} from '../../server/src/tables/tableStore';
import {findFreePort} from './findFreePort';
import {createStackedShuffle} from './stackedDeck';
import {TablePlayer} from './TablePlayer';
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
  const {shuffleDeck, queueDeal} = createStackedShuffle(shuffleDeckSecurely);
  const players: TablePlayer[] = [];
  const parts = {
    settings,
    clock,
    mailer: outbox,
    paymentGateway: clubPaymentGateway,
    shuffleDeck,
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
    get sweeper() {
      return running.sweeper;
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

    /** An open cash table: 5/10 Hold'em with six seats, unless `values` say otherwise. */
    createTable: (club, values = {}) => seedTable(running.context, club.id, values),

    /** Fixes the cards of a table's next hand. Further calls fix the hands after it. */
    queueDeal,

    /** Opens a socket as `user`. It reconnects after a restart, and `stop` closes it. */
    async connectPlayer(user, nodeUrl = url) {
      const player = new TablePlayer(nodeUrl, user.token);
      players.push(player);
      await player.connect();
      return player;
    },

    /**
     * Advances the clock through the table's deadlines until `predicate` holds for its public state
     * and every connected player has received the updates.
     */
    async advanceTableUntil(tableId: string, predicate: (table: PublicTable) => unknown) {
      let {state} = await loadTable(running.context, tableId);
      while (!predicate(state.table)) {
        const deadline = getNextDeadline(state);
        if (deadline === null) {
          throw new Error(`Table ${tableId} has no deadline, and predicate does not hold`);
        }
        clock.advance(Math.max(0, deadline - clock.now()));
        await running.sweeper.runAll();
        ({state} = await loadTable(running.context, tableId));
      }
      const viewers = players.filter(({socket, views}) => socket.connected && views.has(tableId));
      await Promise.all(viewers.map(player => player.flushMessages()));
    },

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
      players.forEach(player => player.socket.disconnect());
      await running.stop();
      await dropDatabase(settings.DATABASE_URL);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
