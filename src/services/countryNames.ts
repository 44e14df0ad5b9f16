import type {Language} from '@feltside/contract';

const COUNTRY_NAME_FILES = {
  en: () => import('i18n-iso-countries/langs/en.json'),
  es: () => import('i18n-iso-countries/langs/es.json'),
  pt: () => import('i18n-iso-countries/langs/pt.json'),
};

/** Country names by ISO code. Hermes has no Intl.DisplayNames. */
export async function loadCountryNames(
  language: Language,
): Promise<Record<string, string | undefined>> {
  const file = await COUNTRY_NAME_FILES[language]();
  return Object.fromEntries(
    Object.entries(file.default.countries).map(([code, names]) => [
      code,
      Array.isArray(names) ? names[0] : names,
    ]),
  );
}
