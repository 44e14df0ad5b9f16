/** Messages of field errors. They are translation keys, so forms and server share one schema. */
export const VALIDATION_KEYS = [
  // Text
  'required',
  'text_too_long',
  'text_invalid_characters',

  // Accounts
  'email_invalid',
  'code_invalid',
  'phone_invalid',
  'adult_required',

  // Chips
  'amount_invalid',
  'amount_fractional',
  'amount_too_small',
  'amount_too_large',

  // Tables
  'big_blind_below_small_blind',
  'ante_above_big_blind',
  'too_many_seats_for_game',

  // Invites
  'invite_code_invalid',

  // Reviews
  'stars_required',

  // Clubs
  'pin_required',
  'payment_link_invalid',
  'time_zone_unknown',

  // Events
  'seats_out_of_range',
  'seats_below_taken',
  'level_minutes_out_of_range',
  'buy_in_locked',
  'start_in_past',
  'start_too_far',
  'start_before_previous_day',
  'start_skipped_by_clock_change',

  // Bookings
  'money_ambiguous',
  'money_too_many_decimals',
  'seat_number_out_of_range',
  'seat_occupied',
] as const;

export type ValidationKey = (typeof VALIDATION_KEYS)[number];

/** Builds zod's error option from a type-checked key. */
export function withMessage(key: ValidationKey): {error: ValidationKey} {
  return {error: key};
}
