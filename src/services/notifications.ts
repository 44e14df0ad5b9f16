import {notificationRoutes, type NotificationIdRange} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchNotifications(cursor: string | undefined) {
  return callRoute(notificationRoutes.list, {query: {cursor}});
}

export function fetchUnreadSummary() {
  return callRoute(notificationRoutes.getUnread);
}

export function markNotificationsRead(body: NotificationIdRange) {
  return callRoute(notificationRoutes.markRead, {body});
}
