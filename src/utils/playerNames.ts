import i18next from 'i18next';

/** A deleted account has no name. */
export function formatPlayerName(name: string | null | undefined): string {
  return name || i18next.t('formerPlayer', {ns: 'history'});
}
