import {setImmediate} from 'node:timers/promises';

/** Bounds the time for which one batch's results occupy the event loop. */
const MAX_BATCH_SIZE = 50;
/** The node prepares and delivers one batch while PostgreSQL writes another. */
const MAX_CONCURRENT_BATCHES = 3;

/** Adds an item to the next batch, and resolves with the result of that batch. */
export type Batcher<Item, Result> = (item: Item) => Promise<Result>;

/** There is no timer: a batch holds the items that arrived while it waited for a free slot. */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result>,
): Batcher<Item, Result> {
  let openBatch: {items: Item[]; result: Promise<Result>} | undefined;
  /** The last batch given to each slot, oldest first. */
  const slots = Array<Promise<Result> | null>(MAX_CONCURRENT_BATCHES).fill(null);

  async function runInSlot(items: Item[]): Promise<Result> {
    await Promise.allSettled([slots.shift(), setImmediate()]);
    if (openBatch?.items === items) {
      openBatch = undefined;
    }
    return runBatch(items);
  }

  return item => {
    if (!openBatch || openBatch.items.length === MAX_BATCH_SIZE) {
      const items: Item[] = [];
      openBatch = {items, result: runInSlot(items)};
      slots.push(openBatch.result);
    }
    openBatch.items.push(item);
    return openBatch.result;
  };
}
