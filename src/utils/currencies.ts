import {CURRENCY_CODES, getCurrencyDecimals, type Language} from '@feltside/contract';

const EURO_COUNTRIES =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' ');

interface MoneyFormat {
  currency: string;
  currencyDisplay: 'symbol' | 'code';
  language: Language;
}

/** Omits the fraction of a whole amount. */
export function formatMoney(
  minorUnits: number,
  {currency, currencyDisplay, language}: MoneyFormat,
): string {
  const decimals = getCurrencyDecimals(currency);
  const amount = minorUnits / 10 ** decimals;
  const fractionDigits = Number.isInteger(amount) ? 0 : decimals;
  return amount.toLocaleString(language, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
export function getCurrencyName(currency: string, language: Language): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  });
  return format.format(1).replace('1', '').trim();
}

/** A national currency's ISO 4217 code starts with its country's code. */
export function suggestCurrency(country: string): string {
  if (EURO_COUNTRIES.includes(country)) {
    return 'EUR';
  }
  return CURRENCY_CODES.find(code => code.startsWith(country)) ?? 'USD';
}
