import {isNotNull, lte} from 'drizzle-orm';
import {getDate, SECOND_MS} from '../clock';
import type {Context} from '../context';
import type {SweepTask} from '../sweeper';
import {runTableCommands} from './commands';
import {enqueueTableTask} from './runtime';
import {tables} from './schema';

/** A longer gap between two sweeps means that the database or this process was unresponsive. */
const MAX_SWEEP_GAP_MS = 8 * SECOND_MS;

async function listDueTableIds({database, clock}: Context): Promise<string[]> {
  const rows = await database
    .select({id: tables.id})
    .from(tables)
    .where(lte(tables.deadline, getDate(clock)))
    .orderBy(tables.deadline)
    // A row that a frozen node has locked must not stall the others.
    .for('no key update', {skipLocked: true});
  return rows.map(row => row.id);
}

async function listActiveTableIds({database}: Context): Promise<string[]> {
  const rows = await database
    .select({id: tables.id})
    .from(tables)
    .where(isNotNull(tables.deadline));
  return rows.map(row => row.id);
}

async function runTick(context: Context, tableId: string): Promise<void> {
  const {interruptedTableIds} = context.tables;
  if (interruptedTableIds.has(tableId)) {
    await runTableCommands(context, tableId, [{type: 'resumeAfterOutage'}, {type: 'tick'}]);
    interruptedTableIds.delete(tableId);
  } else {
    await runTableCommands(context, tableId, [{type: 'tick'}]);
  }
}

async function tickTable(context: Context, tableId: string): Promise<void> {
  try {
    await enqueueTableTask(context.tables, tableId, () => runTick(context, tableId));
  } catch (error) {
    context.logger.error({err: error, tableId}, 'Table tick failed');
  }
}

/** Ticks each table whose deadline has passed. After boot or an outage, restarts its clocks first. */
export function createDeadlineSweep(context: Context): SweepTask {
  const {interruptedTableIds} = context.tables;
  /** Monotonic time of the database's last answer, or -Infinity after boot or a failure. */
  let lastContactAt = -Infinity;

  async function run(): Promise<void> {
    const previousContactAt = lastContactAt;
    lastContactAt = -Infinity;
    const dueTableIds = await listDueTableIds(context);
    const contactAt = performance.now();
    const wasInterrupted = contactAt - previousContactAt > MAX_SWEEP_GAP_MS;
    if (wasInterrupted) {
      for (const tableId of await listActiveTableIds(context)) {
        interruptedTableIds.add(tableId);
      }
    }
    const tableIds = [...new Set([...dueTableIds, ...interruptedTableIds])];
    await Promise.all(tableIds.map(tableId => tickTable(context, tableId)));
    // Resuming every table can be slow. That counts as another outage only if a write failed.
    const hasResumedAll = wasInterrupted && interruptedTableIds.size === 0;
    lastContactAt = hasResumedAll ? performance.now() : contactAt;
  }

  return {name: 'table deadlines', run};
}
