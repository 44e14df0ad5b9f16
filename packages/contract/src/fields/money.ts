import * as z from 'zod';
import {withMessage, type ValidationKey} from '../validation';
import {parseChipAmount} from './chips';
import {getCurrencyDecimals} from './locale';

const MAX_MINOR_UNITS = 1_000_000_000_000;

/** Money is always a whole number of minor units, such as cents. */
export const moneyAmountSchema = z
  .number(withMessage('amount_invalid'))
  .max(MAX_MINOR_UNITS, withMessage('amount_too_large'))
  .int(withMessage('amount_fractional'))
  .min(0, withMessage('amount_too_small'));

type MoneyParseResult = {minorUnits: number} | {error: ValidationKey};

function parseDecimal(text: string, decimals: number): MoneyParseResult {
  const [, wholeText = '', separator, fraction] = /^(.*)([.,])(\d+)$/.exec(text) ?? [];
  const whole = parseChipAmount(wholeText || '0');
  if (!separator || !fraction || 'error' in whole || wholeText.includes(separator)) {
    return {error: 'amount_invalid'};
  }
  // A fourth digit of zero marks three decimals as a fraction, not a group of thousands.
  const digits = decimals === 3 ? fraction.replace(/^(\d{3})0$/, '$1') : fraction;
  if (digits.length > decimals) {
    return {error: decimals === 0 ? 'amount_fractional' : 'money_too_many_decimals'};
  }
  return {minorUnits: whole.amount * 10 ** decimals + Number(digits.padEnd(decimals, '0'))};
}

/** Reads `25,50` and `25.50` alike. `1,250` is ambiguous only in a currency with three decimals. */
export function parseMoney(text: string, currency: string): MoneyParseResult {
  const normalized = text.normalize('NFKC').trim();
  if (normalized === '') {
    return {error: 'required'};
  }
  const decimals = getCurrencyDecimals(currency);
  const asInteger = parseChipAmount(normalized);
  const asDecimal = parseDecimal(normalized, decimals);
  if ('error' in asInteger) {
    return asDecimal;
  }
  return 'error' in asDecimal
    ? {minorUnits: asInteger.amount * 10 ** decimals}
    : {error: 'money_ambiguous'};
}

/** `25.50`: every decimal of the currency, and no grouping. */
export function formatDecimalMoney(minorUnits: number, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  const digits = String(minorUnits).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** The text of a form field, which `parseMoney` reads back as `minorUnits`. */
export function formatMoneyInput(minorUnits: number, currency: string): string {
  const text = formatDecimalMoney(minorUnits, currency).replace(/\.0+$/, '');
  return text.replace(/(\.\d\d)0$/, '$1').replace(/\.\d{3}$/, fraction => `${fraction}0`);
}

/** A typed amount of `currency`, for forms. The output is in minor units. */
export function createMoneyInputSchema(currency: string) {
  return z
    .string()
    .transform((text, context) => {
      const result = parseMoney(text, currency);
      if ('error' in result) {
        context.issues.push({code: 'custom', message: result.error, input: text});
        return z.NEVER;
      }
      return result.minorUnits;
    })
    .pipe(moneyAmountSchema);
}
