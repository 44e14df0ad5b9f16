import {notificationRoutes} from '@feltside/contract';

/** The payloads of the user's latest notifications, oldest first. `type` keeps only that type. */
export async function fetchNotificationPayloads(user, type?: string) {
  const {items} = await user.call(notificationRoutes.list);
  return items
    .map(notification => notification.payload)
    .filter(payload => type === undefined || payload.type === type)
    .reverse();
}
