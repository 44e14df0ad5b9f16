import * as z from 'zod';
import {withMessage, type ValidationKey} from '../validation';

/** The largest single movement of chips. Sums of such amounts stay exact in a double. */
export const MAX_CHIP_AMOUNT = 1_000_000_000;

export const chipAmountSchema = z
  .number(withMessage('amount_invalid'))
  .max(MAX_CHIP_AMOUNT, withMessage('amount_too_large'))
  .int(withMessage('amount_fractional'))
  .min(1, withMessage('amount_too_small'));

const PLAIN_INTEGER = /^\d+$/;
// Chips have no fractions, so a separator before exactly three digits can only group thousands.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/;
const FRACTION = /^[\d.,'’ ]*[.,]\d+$/;

type ChipParseResult = {amount: number} | {error: ValidationKey};

/** Reads `1200`, `1,200`, `1.200` and `1 200` alike. */
export function parseChipAmount(text: string): ChipParseResult {
  const normalized = text.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (normalized === '') {
    return {error: 'required'};
  }
  if (PLAIN_INTEGER.test(normalized) || GROUPED_INTEGER.test(normalized)) {
    return {amount: Number(normalized.replace(/\D/g, ''))};
  }
  return {error: FRACTION.test(normalized) ? 'amount_fractional' : 'amount_invalid'};
}

/** A typed whole number, for forms. Pipe it into the schema that holds the field's bounds. */
export const integerInputSchema = z.string().transform((text, context) => {
  const result = parseChipAmount(text);
  if ('error' in result) {
    context.issues.push({code: 'custom', message: result.error, input: text});
    return z.NEVER;
  }
  return result.amount;
});

export const chipInputSchema = integerInputSchema.pipe(chipAmountSchema);

/** A typed amount from `min` to `max` chips, such as a table's buy-in. */
export function createChipRangeInputSchema({min, max}: {min: number; max: number}) {
  return integerInputSchema.pipe(
    z.number().min(min, withMessage('amount_too_small')).max(max, withMessage('amount_too_large')),
  );
}
