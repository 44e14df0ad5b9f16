import {notificationRoutes} from '@feltside/contract';
import type {Context} from '../context';
import type {Router} from '../http/router';
import {getUnreadSummary, listNotifications, markNotificationsRead} from './notificationList';

export function registerNotificationRoutes(router: Router, context: Context): void {
  router.add(notificationRoutes.list, ({user, query}) =>
    listNotifications(context, user.id, query.cursor),
  );

  router.add(notificationRoutes.getUnread, ({user}) => getUnreadSummary(context, user.id));

  router.add(notificationRoutes.markRead, ({user, body}) =>
    markNotificationsRead(context, user.id, body),
  );
}
