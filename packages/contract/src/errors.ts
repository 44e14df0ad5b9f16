import * as z from 'zod';

/** Every error code, with its HTTP status. The app shows the translation of the code. */
export const ERROR_STATUSES = {
  // General
  invalid_input: 400,
  unauthenticated: 401,
  not_found: 404,
  request_id_reused: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,

  // Accounts
  code_incorrect: 400,
  code_expired: 400,
  image_unsupported: 400,
  profile_required: 403,
  image_too_large: 413,
  code_send_limit: 429,
  code_attempt_limit: 429,
  mail_unavailable: 503,

  // Clubs
  membership_required: 403,
  manager_required: 403,
  last_manager: 409,
  club_limit: 409,

  // Wallets
  insufficient_chips: 409,
  balance_limit: 409,
  chip_request_open: 409,
  request_already_resolved: 409,

  // Tables
  table_closed: 409,
  table_full: 409,
  seat_taken: 409,
  already_seated: 409,
  not_seated: 409,
  buy_in_out_of_range: 409,
  stale_turn: 409,
  illegal_action: 409,
  price_changed: 409,
  extra_time_unavailable: 409,
  rebuy_unavailable: 409,
  stack_at_maximum: 409,
  top_up_pending: 409,
  cash_table_only: 409,
  cash_table_limit: 409,
  open_table_limit: 409,

  // Invites
  invite_unknown: 404,
  invite_revoked: 404,
  invite_club_closed: 404,
  join_request_too_soon: 429,

  // Reviews
  review_own_club: 403,

  // Events
  event_ended: 409,
  event_started: 409,
  day_has_seats: 409,

  // Bookings
  booking_closed: 409,
  sold_out: 409,
  booking_paid: 409,
  booking_unpaid: 409,
  booking_not_pending: 409,
  refund_not_due: 409,

  // Tournaments
  registration_closed: 409,
  tournament_full: 409,
  buy_in_changed: 409,
  prize_already_paid: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

const fieldIssueSchema = z.object({
  /** Dot-separated path of the field, such as `days.0.startAt`. */
  path: z.string(),
  /** A `ValidationKey` for input that a person can type; otherwise technical English. */
  message: z.string(),
});
export type FieldIssue = z.infer<typeof fieldIssueSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  /** Technical English, for logs and API clients. */
  message: z.string(),
  issues: z.array(fieldIssueSchema).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
