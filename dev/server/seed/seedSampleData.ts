import {users} from '../../../server/src/accounts/schema';
import {runTransaction, type Context} from '../../../server/src/context';
import {seedHomeClubs} from './homeClubs';
import {seedSampleClubs} from './sampleClubs';
import {seedSampleBookings} from './sampleBookings';
import {seedSampleRequests} from './sampleRequests';
import {seedSampleTables} from './sampleTables';
import {seedSampleTournaments} from './sampleTournaments';

/** Fills an empty database. One transaction, so that an interrupted run leaves it empty. */
export async function seedSampleData(context: Context): Promise<void> {
  if ((await context.database.$count(users)) > 0) {
    return;
  }
  await runTransaction(context, async transaction => {
    const homeClubs = await seedHomeClubs(transaction);
    await seedSampleClubs(transaction, homeClubs);
    await seedSampleTables(transaction, homeClubs);
    await seedSampleRequests(transaction, homeClubs);
    await seedSampleBookings(transaction, homeClubs);
    await seedSampleTournaments(transaction, homeClubs);
  });
}
