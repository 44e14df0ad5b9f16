import {setImmediate} from 'node:timers/promises';

/** Bounds the time for which one batch's results occupy the event loop. */
const MAX_BATCH_SIZE = 100;

/** Adds an item to the next batch, and resolves with the result of that batch. */
export type Batcher<Item, Result> = (item: Item) => Promise<Result>;

/** Runs one batch at a time. There is no timer: a batch holds what arrived during the one before. */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result>,
): Batcher<Item, Result> {
  let openBatch: {items: Item[]; result: Promise<Result>} | undefined;
  let lastResult: Promise<unknown> | undefined;

  async function runInTurn(items: Item[]): Promise<Result> {
    await Promise.allSettled([lastResult, setImmediate()]);
    if (openBatch?.items === items) {
      openBatch = undefined;
    }
    return runBatch(items);
  }

  return item => {
    if (!openBatch || openBatch.items.length === MAX_BATCH_SIZE) {
      const items: Item[] = [];
      openBatch = {items, result: runInTurn(items)};
      lastResult = openBatch.result;
    }
    openBatch.items.push(item);
    return openBatch.result;
  };
}
