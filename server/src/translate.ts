import type {Language} from '@feltside/contract';
import {createInstance} from 'i18next';
import en from '../../translations/en/server.json';
import es from '../../translations/es/server.json';
import pt from '../../translations/pt/server.json';

export type ServerTranslations = typeof en;

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {en: {translation: en}, es: {translation: es}, pt: {translation: pt}},
  interpolation: {escapeValue: false},
});

/** Returns plain text. A caller that writes HTML must escape it. */
export function translate(
  language: Language,
  key: KeyPath<ServerTranslations>,
  values: Record<string, string | number> = {},
): string {
  return i18n.t(key, {lng: language, replace: values});
}
