import path from 'node:path';
import {systemClock} from './clock';
import {migrateDatabase} from './database/migrate';
import {createSmtpMailer} from './mail/smtpMailer';
import {clubPaymentGateway} from './payments/clubPaymentGateway';
import {readReleaseSettings, SettingsError} from './settings';
import {startServer} from './startServer';
import {shuffleDeckSecurely} from './tables/shuffle';

// The build puts this bundle in dist/server, beside dist/migrations and dist/web.
const DIST_DIRECTORY = path.join(__dirname, '..');

async function main(): Promise<void> {
  const settings = readReleaseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL, path.join(DIST_DIRECTORY, 'migrations'));
  const server = await startServer({
    settings,
    clock: systemClock,
    shuffleDeck: shuffleDeckSecurely,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    paymentGateway: clubPaymentGateway,
    webDirectory: path.join(DIST_DIRECTORY, 'web'),
  });
  // The listeners stay: under npm, Ctrl-C delivers SIGINT twice.
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server.stop();
}

main().catch((error: Error) => {
  process.stderr.write(`${error instanceof SettingsError ? error.message : error.stack}\n`);
  process.exit(1);
});
