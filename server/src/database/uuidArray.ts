import {sql, type SQL} from 'drizzle-orm';

/** One parameter for thousands of ids. `ids` must be UUIDs, which need no escaping. */
export function toUuidArray(ids: string[]): SQL {
  return sql`${`{${ids.join(',')}}`}::uuid[]`;
}
