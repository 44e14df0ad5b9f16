import i18next from 'i18next';

const COMPACT_UNITS = [
  {size: 1e9, suffix: 'B'},
  {size: 1e6, suffix: 'M'},
  {size: 1e3, suffix: 'K'},
];

// Intl is avoided here: Hermes has no compact notation on iOS, and a table formats on every event.
function getSeparators(): {group: string; decimal: string} {
  return i18next.language === 'en' ? {group: ',', decimal: '.'} : {group: '.', decimal: ','};
}

/** `1,480`. Chips have no currency sign. */
export function formatChips(amount: number): string {
  return String(amount)
    .replace(/\B(?=(\d{3})+$)/g, getSeparators().group)
    .replace('-', '−');
}

/** `+650` or `−400`. */
export function formatSignedChips(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatChips(amount)}`;
}

/** `995`, `2.1K` or `125K`. Rounds down, so that a stack never looks larger than it is. */
export function formatCompactChips(amount: number): string {
  const unit = COMPACT_UNITS.find(({size}) => amount >= size);
  if (!unit) {
    return formatChips(amount);
  }
  const scaled = Math.floor((amount * 10) / unit.size) / 10;
  const digits = String(scaled < 100 ? scaled : Math.floor(scaled));
  return digits.replace('.', getSeparators().decimal) + unit.suffix;
}

/** The exact amount if it has at most `maxDigits` digits, and otherwise the compact one. */
export function formatChipsWithin(amount: number, maxDigits: number): string {
  return amount < 10 ** maxDigits ? formatChips(amount) : formatCompactChips(amount);
}
