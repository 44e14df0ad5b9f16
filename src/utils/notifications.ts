import type {NotificationPayload} from '@feltside/contract';
import i18next from 'i18next';
import {formatChips} from './chips';
import {formatEventDay} from './eventDays';

/** A notification about one day of a multi-day event names that day after the event. */
function appendEventDay(values: NotificationPayload['values']): NotificationPayload['values'] {
  const {eventName, dayIndex, dayCount} = values;
  return typeof dayIndex === 'number' && typeof dayCount === 'number' && dayCount > 1
    ? {...values, eventName: `${eventName} · ${formatEventDay(dayIndex, dayCount)}`}
    : values;
}

/** A notification's texts in the current language. Numeric values get thousands separators. */
export function formatNotification({type, values}: NotificationPayload) {
  const replace = Object.fromEntries(
    Object.entries(appendEventDay(values)).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatChips(value) : value,
    ]),
  );
  return {
    title: i18next.t(`types.${type}.title`, {ns: 'notifications', replace}),
    body: i18next.t(`types.${type}.body`, {ns: 'notifications', replace}),
  };
}
