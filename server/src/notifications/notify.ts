import {
  NOTIFICATION_KIND_BY_TYPE,
  type NotificationPayload,
  type UserNotification,
} from '@feltside/contract';
import {getDate} from '../clock';
import type {Context} from '../context';
import {getUserRoom} from '../realtime/rooms';
import {notifications} from './schema';

/** PostgreSQL accepts at most 65,535 parameters in one statement. */
const INSERT_BATCH_SIZE = 5000;

export interface NotificationDraft {
  userId: string;
  payload: NotificationPayload;
}

export function toNotification(row: typeof notifications.$inferSelect): UserNotification {
  return {
    id: row.id,
    kind: row.kind,
    payload: row.payload,
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

async function createBatch(context: Context, drafts: NotificationDraft[]): Promise<void> {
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

/** Stores the notifications, and emits them after the commit. */
export async function createNotifications(
  context: Context,
  drafts: NotificationDraft[],
): Promise<void> {
  for (let start = 0; start < drafts.length; start += INSERT_BATCH_SIZE) {
    await createBatch(context, drafts.slice(start, start + INSERT_BATCH_SIZE));
  }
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
