import {LANGUAGES, type Language} from '@feltside/contract';
import i18next from 'i18next';
import moment from 'moment';
import {initReactI18next} from 'react-i18next';
import english from '../../translations/en';

const MOMENT_LOCALES: Record<Language, string> = {en: 'en', es: 'es', pt: 'pt-br'};

const LAZY_LANGUAGES = {
  es: () => Promise.all([import('../../translations/es'), import('moment/locale/es')]),
  pt: () => Promise.all([import('../../translations/pt'), import('moment/locale/pt-br')]),
};

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {en: english},
  // React renders interpolated values as text.
  interpolation: {escapeValue: false},
});

type Texts = {[key: string]: string | Texts};

/** Spanish and Portuguese select the plural `many` for whole millions, which read like `other`. */
function addManyPlurals(texts: Texts): Texts {
  const completedTexts: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    completedTexts[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) {
      completedTexts[key.replace(/_other$/, '_many')] = value;
    }
  }
  return completedTexts;
}

let requestedLanguage: Language = 'en';

/** Loads a language's texts and date formats, then re-renders the app in it. */
export async function applyLanguage(language: Language): Promise<void> {
  requestedLanguage = language;
  if (language !== 'en') {
    const [translations] = await LAZY_LANGUAGES[language]();
    for (const [namespace, texts] of Object.entries(translations.default)) {
      i18next.addResourceBundle(language, namespace, addManyPlurals(texts));
    }
  }
  moment.locale(MOMENT_LOCALES[requestedLanguage]);
  await i18next.changeLanguage(requestedLanguage);
}

/** The supported language of a BCP 47 locale, or English. */
export function matchLanguage(locale: string): Language {
  return LANGUAGES.find(language => locale.toLowerCase().startsWith(language)) ?? 'en';
}
