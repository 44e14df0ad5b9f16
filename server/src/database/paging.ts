import {PAGE_SIZE, type Page} from '@feltside/contract';
import {lt, type Column, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {createInputError} from '../requestError';

/** Queries fetch one extra row, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** `getSortKey` returns the JSON value that `decodeCursor` yields for the next page. */
export function createPage<Item>(items: Item[], getSortKey: (item: Item) => unknown): Page<Item> {
  const lastItem = items[PAGE_SIZE - 1];
  if (lastItem === undefined || items.length === PAGE_SIZE) {
    return {items, nextCursor: null};
  }
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInputError([{path: 'cursor', message: 'Expected the nextCursor of a page'}]);
  }
}

/** The condition for the next page of rows that are ordered by a descending sequential id. */
export function filterBeforeCursor(idColumn: Column, cursor: string | undefined): SQL | undefined {
  return cursor === undefined ? undefined : lt(idColumn, decodeCursor(cursor, z.int()));
}
