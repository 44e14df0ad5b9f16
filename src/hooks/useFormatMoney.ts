import {usePreferencesStore} from '../store/preferences';
import {formatMoney} from '../utils/currencies';
import {useLanguage} from './useLanguage';

/** Returns a formatter that follows the language and the currency display preference. */
export function useFormatMoney(): (minorUnits: number, currency: string) => string {
  const language = useLanguage();
  const currencyDisplay = usePreferencesStore(state => state.currencyDisplay);
  return (minorUnits, currency) => formatMoney(minorUnits, {currency, currencyDisplay, language});
}
