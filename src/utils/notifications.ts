import type {NotificationPayload} from '@feltside/contract';
import i18next from 'i18next';
import {formatChips} from './chips';

/** A notification's texts in the current language. Numeric values get thousands separators. */
export function formatNotification({type, values}: NotificationPayload) {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatChips(value) : value,
    ]),
  );
  return {
    title: i18next.t(`types.${type}.title`, {ns: 'notifications', replace}),
    body: i18next.t(`types.${type}.body`, {ns: 'notifications', replace}),
  };
}
