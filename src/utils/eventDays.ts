import i18next from 'i18next';

/**
 * Day 1, Day 2 and so on, in the current language. The last of several days is the Final Table.
 * A day's stored label is in the language of the manager who saved it.
 */
export function formatEventDay(dayIndex: number, dayCount: number): string {
  return dayIndex > 0 && dayIndex === dayCount - 1
    ? i18next.t('finalTable', {ns: 'events'})
    : i18next.t('day', {ns: 'events', number: dayIndex + 1});
}
