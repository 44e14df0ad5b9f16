import {COUNTRY_CODES, CURRENCY_CODES, type Language} from '@feltside/contract';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {loadCountryNames} from '../services/countryNames';
import type {Option} from '../types/option';
import {getCurrencyName} from '../utils/currencies';
import {useLanguage} from './useLanguage';

export const LANGUAGE_OPTIONS: Option<Language>[] = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
  {value: 'pt', label: 'Português'},
];

/** Country names by ISO code, in the app's language. Undefined while they load. */
export function useCountryNames() {
  const language = useLanguage();
  return useQuery({
    queryKey: ['countryNames', language],
    queryFn: () => loadCountryNames(language),
    staleTime: 'static',
    networkMode: 'always',
    placeholderData: keepPreviousData,
    meta: {persist: false},
  }).data;
}

export function useCountryOptions(): Option<string>[] {
  const language = useLanguage();
  const names = useCountryNames();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    const options = names
      ? COUNTRY_CODES.map(code => ({value: code, label: names[code] ?? code}))
      : [];
    return options.sort((first, second) => collator.compare(first.label, second.label));
  }, [names, language]);
}

export function useCurrencyOptions(): Option<string>[] {
  const language = useLanguage();
  return useMemo(
    () =>
      CURRENCY_CODES.map(code => ({
        value: code,
        label: `${code} · ${getCurrencyName(code, language)}`,
      })),
    [language],
  );
}
