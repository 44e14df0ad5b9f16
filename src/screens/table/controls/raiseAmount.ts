import {parseChipAmount} from '@feltside/contract';
import {resolveTypedRaise, type RaiseRange} from '@feltside/poker';
import i18next from 'i18next';
import {translateIssue} from '../../../services/apiError';
import {formatChips} from '../../../utils/chips';

/** `to` is missing when the text is invalid, and when it is empty, which is not an error. */
export interface RaiseAmount {
  text: string;
  to?: number;
  error?: string;
}

/** Reads the amount field. Until the player changes it, it holds the minimum raise. */
export function resolveRaiseAmount(
  range: RaiseRange | null,
  typedAmount: string | null,
): RaiseAmount {
  if (!range) {
    return {text: ''};
  }
  const text = typedAmount ?? formatChips(range.minTo);
  const parsed = parseChipAmount(text);
  if ('error' in parsed) {
    return parsed.error === 'required' ? {text} : {text, error: translateIssue(parsed.error)};
  }
  const {to} = resolveTypedRaise(range, parsed.amount);
  return to === null
    ? {text, error: i18next.t('bet.belowMinimum', {ns: 'table', amount: formatChips(range.minTo)})}
    : {text, to};
}
