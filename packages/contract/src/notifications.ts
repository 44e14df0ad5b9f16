import * as z from 'zod';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';

export const NOTIFICATION_KINDS = ['start', 'assignment', 'change', 'turn', 'request'] as const;
type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/**
 * Every notification type, with its kind. Its texts are `types.<type>.title` and
 * `types.<type>.body` in notifications.json, where the app formats numeric values.
 */
export const NOTIFICATION_KIND_BY_TYPE = {
  // Wallets
  chips_requested: 'request',
  chips_approved: 'request',
  chips_rejected: 'request',

  // Tables
  seat_released: 'change',
  table_closed: 'change',
  top_up_cancelled: 'change',

  // Joining
  join_requested: 'request',
  join_approved: 'request',
  join_rejected: 'request',

  // Members
  member_promoted: 'change',
  member_removed: 'change',
  wallet_credited: 'change',
  wallet_debited: 'change',
  club_closed: 'change',

  // Events
  event_changed: 'change',
  event_cancelled: 'change',
  live_event_started: 'start',

  // Bookings
  booking_expired: 'change',
  booking_cancelled: 'change',
  live_seat_assigned: 'assignment',
  payment_started: 'request',
  payment_approved: 'change',
  payment_rejected: 'change',
  payment_too_late: 'change',
  payment_refunded: 'change',

  // Tournaments
  tournament_started: 'start',
  tournament_moved: 'assignment',
  tournament_finished: 'change',
  tournament_prize: 'change',
  tournament_cancelled: 'change',
} as const satisfies Record<string, NotificationKind>;

export type NotificationType = keyof typeof NOTIFICATION_KIND_BY_TYPE;

const notificationPayloadSchema = z.object({
  type: z.enum(Object.keys(NOTIFICATION_KIND_BY_TYPE) as NotificationType[]),
  /** The app path of the notification's subject. */
  link: z.string(),
  /** Interpolation values. They hold no personal data, which would outlive a deleted account. */
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

const notificationSchema = z.object({
  id: z.number(),
  kind: z.enum(NOTIFICATION_KINDS),
  payload: notificationPayloadSchema,
  createdAt: z.iso.datetime(),
  readAt: z.iso.datetime().nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

const unreadSummarySchema = z.object({
  count: z.number(),
  /** The newest unread notification. */
  latest: notificationSchema.nullable(),
});
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;

const idRangeSchema = z.object({firstId: z.int(), lastId: z.int()});
export type NotificationIdRange = z.infer<typeof idRangeSchema>;

export const notificationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/notifications',
    summary: "List the user's notifications, newest first",
    access: 'player',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  getUnread: defineRoute({
    method: 'GET',
    path: '/api/notifications/unread',
    summary: "Count the user's unread notifications",
    access: 'player',
    response: unreadSummarySchema,
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/api/notifications/read',
    summary: "Mark the user's notifications from firstId to lastId, inclusive, as read",
    access: 'player',
    body: idRangeSchema,
  }),
};
