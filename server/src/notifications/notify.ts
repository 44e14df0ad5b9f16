import {
  NOTIFICATION_KIND_BY_TYPE,
  type NotificationPayload,
  type UserNotification,
} from '@feltside/contract';
import {getDate} from '../clock';
import type {Context} from '../context';
import {getUserRoom} from '../realtime/rooms';
import {notifications} from './schema';

export function toNotification(row: typeof notifications.$inferSelect): UserNotification {
  return {
    id: row.id,
    kind: row.kind,
    payload: row.payload,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

/** Stores the notifications in one statement, and emits them after the commit. */
export async function createNotifications(
  context: Context,
  drafts: {userId: string; payload: NotificationPayload}[],
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  const createdAt = getDate(context.clock);
  const rows = await context.database
    .insert(notifications)
    .values(
      drafts.map(draft => ({
        ...draft,
        kind: NOTIFICATION_KIND_BY_TYPE[draft.payload.type],
        createdAt,
      })),
    )
    .returning();
  context.afterCommit(() => {
    for (const row of rows) {
      context.io.to(getUserRoom(row.userId)).emit('notification:created', toNotification(row));
    }
  });
}

export function notifyUsers(
  context: Context,
  userIds: string[],
  payload: NotificationPayload,
): Promise<void> {
  return createNotifications(
    context,
    userIds.map(userId => ({userId, payload})),
  );
}
