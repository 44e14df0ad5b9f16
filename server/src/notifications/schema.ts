import {NOTIFICATION_KINDS, type NotificationPayload} from '@feltside/contract';
import {sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {sequentialPrimaryKey, timestamptz} from '../database/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: sequentialPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({enum: NOTIFICATION_KINDS}).notNull(),
    payload: jsonb().$type<NotificationPayload>().notNull(),
    createdAt: timestamptz().notNull(),
    readAt: timestamptz(),
  },
  table => [
    index().on(table.userId, table.id),
    index('notifications_unread')
      .on(table.userId, table.id)
      .where(sql`${table.readAt} IS NULL`),
  ],
);
