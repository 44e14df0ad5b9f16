import {asc, desc, sql, type Column, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {decodeCursor} from './paging';

// PostgreSQL has no year 0.
const sortKeySchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), z.uuid()]);

/** Pages rows by a timestamp and a uuid. The page's sort key must be `[isoTime, id]`. */
export function createTimeKeyset(
  [timeColumn, idColumn]: [Column, Column],
  direction: 'ascending' | 'descending',
  cursor: string | undefined,
): {afterCursor: SQL | undefined; order: SQL[]} {
  const [sortBy, operator] = direction === 'ascending' ? [asc, sql`>`] : [desc, sql`<`];
  const order = [sortBy(timeColumn), sortBy(idColumn)];
  if (cursor === undefined) {
    return {afterCursor: undefined, order};
  }
  const [time, id] = decodeCursor(cursor, sortKeySchema);
  return {afterCursor: sql`(${timeColumn}, ${idColumn}) ${operator} (${time}, ${id})`, order};
}
