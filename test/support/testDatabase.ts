import {randomBytes} from 'node:crypto';
import {DATABASE_URL, replaceDatabaseName} from '../../dev/server/localDatabase';

/** The URL of a database that does not exist yet, on the server that DATABASE_URL names. */
export function createTestDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `feltside_test_${randomBytes(6).toString('hex')}`);
}
