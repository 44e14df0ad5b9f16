import {CHIP_REQUEST_STATUSES, LEDGER_KINDS} from '@feltside/contract';
import {sql} from 'drizzle-orm';
import {check, index, pgTable, primaryKey, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {memberKeyColumns} from '../clubs/schema';
import {amount, sequentialPrimaryKey, timestamptz, uuidPrimaryKey} from '../database/columns';

/** The first ledger entry creates the row. A member without one has a balance of 0. */
export const wallets = pgTable(
  'wallets',
  {...memberKeyColumns, balance: amount().notNull()},
  table => [
    primaryKey({columns: [table.clubId, table.userId]}),
    check('wallets_balance_not_negative', sql`${table.balance} >= 0`),
  ],
);

/** Append-only: a trigger refuses updates and deletes, except for clearing `note`. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: sequentialPrimaryKey(),
    ...memberKeyColumns,
    kind: text({enum: LEDGER_KINDS}).notNull(),
    /** Negative when chips leave the wallet. */
    amount: amount().notNull(),
    balanceAfter: amount().notNull(),
    /** Null when the server made the entry on its own. */
    actorId: uuid().references(() => users.id),
    requestId: uuid().unique(),
    tableId: uuid(),
    sessionId: uuid(),
    eventId: uuid(),
    subjectName: text(),
    note: text(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index().on(table.userId, table.clubId, table.id),
    index().on(table.clubId, table.id),
    index('ledger_entries_adjustments')
      .on(table.clubId, table.amount)
      .where(sql`${table.kind} IN ('credit', 'debit')`),
  ],
);

export const chipRequests = pgTable(
  'chip_requests',
  {
    id: uuidPrimaryKey(),
    ...memberKeyColumns,
    amount: amount().notNull(),
    status: text({enum: CHIP_REQUEST_STATUSES}).notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex('chip_requests_one_open')
      .on(table.clubId, table.userId)
      .where(sql`${table.status} = 'open'`),
    index('chip_requests_open')
      .on(table.clubId, table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
    index().on(table.userId, table.clubId, table.createdAt),
  ],
);
