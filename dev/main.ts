import path from 'node:path';
import {systemClock} from '../server/src/clock';
import {readServerSettings, SettingsError} from '../server/src/settings';
import {startServer} from '../server/src/startServer';
import {shuffleDeckSecurely} from '../server/src/tables/shuffle';
import {registerDevRoutes} from './server/devRoutes';
import {DATABASE_URL, prepareDatabase} from './server/localDatabase';
import {createOutbox} from './server/outbox';
import {startPracticePlayers} from './server/practice/practicePlayers';
import {sandboxPaymentGateway} from './server/sandboxCheckout';
import {seedSampleData} from './server/seed/seedSampleData';
import {checkDatabaseIsReachable, checkPortIsFree, StartupError} from './server/startupChecks';
import {startWebServer} from './server/webServer';

// The dev routes sign anyone in without a code, so HOST is not configurable.
const HOST = '127.0.0.1';
const PORT = process.env.PORT || '8080';

async function main(): Promise<void> {
  const settings = readServerSettings({
    PUBLIC_URL: `http://localhost:${PORT}`,
    OPERATOR_EMAIL: 'operator@feltside.test',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
    HOST,
    PORT,
  });
  await checkPortIsFree(HOST, settings.PORT);
  await checkDatabaseIsReachable(settings.DATABASE_URL);
  await prepareDatabase(settings.DATABASE_URL);

  const outbox = createOutbox();
  const server = await startServer({
    // The web server takes PORT and forwards to this server, which takes any free port.
    settings: {...settings, PORT: 0},
    clock: systemClock,
    mailer: outbox,
    paymentGateway: sandboxPaymentGateway,
    shuffleDeck: shuffleDeckSecurely,
    webDirectory: path.join(__dirname, '../public'),
    registerExtraRoutes: (app, context) => registerDevRoutes(app, context, outbox),
  });
  await seedSampleData(server.context);
  await startPracticePlayers(server);

  console.log('Building the web app…');
  await startWebServer(HOST, settings.PORT, server.url);
  console.log(`Feltside is running at ${settings.PUBLIC_URL}`);
}

main().catch(error => {
  console.error(
    error instanceof StartupError || error instanceof SettingsError ? error.message : error,
  );
  process.exit(1);
});
