import {SECOND_MS} from './clock';
import {runTransaction, type Context, type TransactionContext} from './context';

export interface SweepTask {
  name: string;
  /** Processes whatever is due. It must be safe to run on several nodes at once. */
  run(): Promise<void>;
  /** Defaults to one second. */
  intervalMs?: number;
}

export interface Sweeper {
  /** Runs every task once, in order, each after its run in progress. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

/** Each event gets its own transaction, so one that keeps failing does not block the others. */
export async function processDueEvents(
  context: Context,
  dueEvents: {id: string}[],
  operation: (transaction: TransactionContext, eventId: string) => Promise<void>,
): Promise<void> {
  for (const {id: eventId} of dueEvents) {
    try {
      await runTransaction(context, transaction => operation(transaction, eventId));
    } catch (error) {
      context.logger.error({err: error, eventId}, 'Processing a due event failed');
    }
  }
}

function startTask(context: Context, task: SweepTask) {
  let lastRun = Promise.resolve();
  let pendingRunCount = 0;

  function enqueueRun(): Promise<void> {
    pendingRunCount += 1;
    lastRun = lastRun
      .then(task.run)
      .catch(error => context.logger.error({err: error, task: task.name}, 'Sweep task failed'))
      .finally(() => {
        pendingRunCount -= 1;
      });
    return lastRun;
  }

  const timer = setInterval(() => {
    if (pendingRunCount === 0) {
      void enqueueRun();
    }
  }, task.intervalMs ?? SECOND_MS);

  function stop(): Promise<void> {
    clearInterval(timer);
    return lastRun;
  }

  return {enqueueRun, stop};
}

/** Each task has its own timer, so a slow task delays no other. */
export function startSweeper(context: Context, tasks: SweepTask[]): Sweeper {
  const runners = tasks.map(task => startTask(context, task));
  return {
    async runAll() {
      for (const runner of runners) {
        await runner.enqueueRun();
      }
    },
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
