export const RULE_ERROR_CODES = [
  'table_closed',
  'table_full',
  'seat_taken',
  'already_seated',
  'not_seated',
  'buy_in_out_of_range',
  'stale_turn',
  'illegal_action',
  'price_changed',
  'extra_time_unavailable',
  'rebuy_unavailable',
  'stack_at_maximum',
  'top_up_pending',
  'cash_table_only',
] as const;
export type RuleErrorCode = (typeof RULE_ERROR_CODES)[number];

/** The rules refuse the command. The state that was passed in is unchanged. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode) {
    super(`Table command refused: ${code}`);
    this.code = code;
  }
}
