import {expect, onTestFinished, test} from 'vitest';
import {createDatabaseIfMissing, dropDatabase} from '../../../dev/server/localDatabase';
import {createTestDatabaseUrl} from '../../../test/support/testDatabase';
import {migrateDatabase} from './migrate';

const MIGRATIONS_DIRECTORY = 'server/migrations';

test('nodes that start together on an empty database all migrate it', async () => {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const migrations = [1, 2, 3].map(() => migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY));

  await expect(Promise.all(migrations)).resolves.toHaveLength(3);
});

test('a database that does not exist is reported under DATABASE_URL', async () => {
  await expect(migrateDatabase(createTestDatabaseUrl(), MIGRATIONS_DIRECTORY)).rejects.toThrow(
    /^DATABASE_URL is not usable: .*feltside_test_/,
  );
});

test('a password with an unescaped # is reported under DATABASE_URL', async () => {
  await expect(
    migrateDatabase('postgres://feltside:pass#word@localhost/feltside', MIGRATIONS_DIRECTORY),
  ).rejects.toThrow(/^DATABASE_URL is not usable: Invalid URL$/);
});
