import {eq} from 'drizzle-orm';
import {runTransaction, type Context} from '../context';
import {events} from '../events/schema';
import {applyTableCommands} from '../tables/commands';
import type {StoredTable} from '../tables/runtime';
import {lockTable} from '../tables/tableStore';

/** Clears a finished hand. The tournament is locked before the table, as the lock order requires. */
export function settleTournamentHand(context: Context, {info}: StoredTable): Promise<void> {
  return runTransaction(context, async transaction => {
    await transaction.database
      .select({id: events.id})
      .from(events)
      .where(eq(events.id, info.eventId))
      .for('no key update');
    await applyTableCommands(transaction, await lockTable(transaction, info.id), [{type: 'tick'}]);
  });
}
