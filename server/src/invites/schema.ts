import {INVITE_TARGET_TYPES} from '@feltside/contract';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {clubs} from '../clubs/schema';
import {sequentialPrimaryKey, timestamptz} from '../database/columns';

export const invites = pgTable(
  'invites',
  {
    id: sequentialPrimaryKey(),
    code: text().notNull().unique(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    targetType: text({enum: INVITE_TARGET_TYPES}).notNull(),
    targetId: uuid().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
    revokedAt: timestamptz(),
  },
  table => [
    uniqueIndex('invites_one_active')
      .on(table.createdBy, table.targetType, table.targetId)
      .where(sql`${table.revokedAt} IS NULL`),
    index('invites_active_by_club')
      .on(table.clubId, table.id)
      .where(sql`${table.revokedAt} IS NULL`),
  ],
);
