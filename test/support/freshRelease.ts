import {createDatabaseIfMissing, dropDatabase} from '../../dev/server/localDatabase';
import {findFreePort} from './findFreePort';
import {spawnReleaseProcess} from './releaseProcess';
import {startSmtpInbox} from './smtpInbox';
import {createTestDatabaseUrl} from './testDatabase';

/** Runs a built release as an operator would: on an empty database, with an SMTP server. */
export async function startFreshRelease(releaseDirectory: string) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const inbox = await startSmtpInbox();
  const release = spawnReleaseProcess(releaseDirectory, {
    DATABASE_URL: databaseUrl,
    PORT: String(await findFreePort()),
    SMTP_URL: inbox.url,
  });
  await release.waitUntilReady();
  return {
    url: release.url,
    inbox,
    async stop() {
      await release.stop();
      await inbox.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
