import * as z from 'zod';

export const NOTIFICATION_KINDS = ['start', 'assignment', 'change', 'turn', 'request'] as const;
type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Every notification type, with its kind. The type is the translation key of its text. */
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

  // Members

  // Events

  // Bookings

  // Tournaments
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

export const notificationSchema = z.object({
  id: z.number(),
  kind: z.enum(NOTIFICATION_KINDS),
  payload: notificationPayloadSchema,
  createdAt: z.iso.datetime(),
  readAt: z.iso.datetime().nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;
