import type {FastifyInstance} from 'fastify';
import {SECOND_MS, type Clock} from './clock';
import type {Context} from './context';
import {openDatabase} from './database/connection';
import {createSweepTasks, registerRoutes} from './features';
import {createApp} from './http/createApp';
import {registerInvitePage} from './invites/invitePage';
import type {Mailer} from './mail/mailer';
import type {PaymentGateway} from './payments/paymentGateway';
import {attachRedisAdapter} from './realtime/redisAdapter';
import {createSocketServer, registerSocketAuthentication} from './realtime/socketServer';
import {createUnusableSettingError, type Settings} from './settings';
import {startSweeper, type Sweeper} from './sweeper';
import {createTableRuntime, drainTableQueues, type ShuffleDeck} from './tables/runtime';
import {registerTableSockets} from './tables/socketHandlers';
import {settleTournamentHand} from './tournaments/settleTournamentHand';
import {registerAppAssociation} from './web/appAssociation';
import {registerWebApp} from './web/webApp';

/** How long requests in progress may delay a shutdown. */
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;

/** What an entry point hands in. */
export interface ServerParts {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  shuffleDeck: ShuffleDeck;
  /** The directory of the web build. */
  webDirectory: string;
  /** Adds the entry point's own routes. */
  registerExtraRoutes?(app: FastifyInstance, context: Context): void;
}

export interface RunningServer {
  /** The address that the server listens on, which can differ from PUBLIC_URL. */
  url: string;
  context: Context;
  sweeper: Sweeper;
  stop(): Promise<void>;
}

/** Returns the URL that the server listens on. */
async function startListening(app: FastifyInstance, {HOST, PORT}: Settings): Promise<string> {
  await app.ready();
  return app.listen({host: HOST, port: PORT}).catch((error: NodeJS.ErrnoException) => {
    const isPortError = error.code === 'EADDRINUSE' || error.code === 'EACCES';
    throw createUnusableSettingError(isPortError ? 'PORT' : 'HOST', error);
  });
}

/** The database must already be migrated. */
export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const {settings, clock, mailer, paymentGateway} = parts;
  const app = await createApp(settings);
  const {database, pool} = openDatabase(settings, app.log);
  const io = createSocketServer(app.server);
  const disconnectRedis = settings.REDIS_URL
    ? await attachRedisAdapter(io, settings.REDIS_URL, app.log)
    : undefined;
  const context: Context = {
    settings,
    database,
    driver: pool,
    clock,
    mailer,
    paymentGateway,
    logger: app.log,
    io,
    tables: createTableRuntime(pool, {shuffleDeck: parts.shuffleDeck, settleTournamentHand}),
    afterCommit: callback => callback(),
  };

  registerSocketAuthentication(context);
  registerTableSockets(context);
  await registerWebApp(app, parts.webDirectory);
  registerAppAssociation(app, settings);
  registerInvitePage(app, context, parts.webDirectory);
  registerRoutes(app, context);
  parts.registerExtraRoutes?.(app, context);

  const url = await startListening(app, settings);
  const sweeper = startSweeper(context, createSweepTasks(context));

  async function stop(): Promise<void> {
    await sweeper.stop();
    // Clients reconnect after a closed transport, but not after a server-side disconnect.
    io.engine.close();
    // `close` also waits for a connection that has sent no request, such as a browser's preconnect.
    const graceTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(graceTimer);
    await drainTableQueues(context.tables);
    disconnectRedis?.();
    await pool.end();
  }

  return {url, context, sweeper, stop};
}
