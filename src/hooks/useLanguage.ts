import type {Language} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {matchLanguage} from '../services/i18n';

/** The language that the app is shown in. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return matchLanguage(i18n.language);
}
