import type {NotificationIdRange, Page, UnreadSummary, UserNotification} from '@feltside/contract';
import {and, between, desc, eq, isNull, sql} from 'drizzle-orm';
import {getDate} from '../clock';
import type {Context} from '../context';
import {createPage, filterBeforeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {publishChange} from '../realtime/publishChange';
import {toNotification} from './notify';
import {notifications} from './schema';

function matchUnread(userId: string) {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export async function listNotifications(
  context: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<UserNotification>> {
  const rows = await context.database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), filterBeforeCursor(notifications.id, cursor)))
    .orderBy(desc(notifications.id))
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map(toNotification), notification => notification.id);
}

export async function getUnreadSummary(context: Context, userId: string): Promise<UnreadSummary> {
  const [row] = await context.database
    .select({latest: notifications, count: sql`count(*) OVER ()`.mapWith(Number)})
    .from(notifications)
    .where(matchUnread(userId))
    .orderBy(desc(notifications.id))
    .limit(1);
  return row ? {count: row.count, latest: toNotification(row.latest)} : {count: 0, latest: null};
}

export async function markNotificationsRead(
  context: Context,
  userId: string,
  {firstId, lastId}: NotificationIdRange,
): Promise<void> {
  await context.database
    .update(notifications)
    .set({readAt: getDate(context.clock)})
    .where(and(matchUnread(userId), between(notifications.id, firstId, lastId)));
  publishChange(context, [userId], 'notifications');
}
