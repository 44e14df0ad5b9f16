import type {UnreadSummary, UserNotification} from '@feltside/contract';
import {fetchUnreadSummary} from './notifications';
import {getSocket} from './socket';

/**
 * Calls `listener` for each notification as it is created, and after a reconnect for the newest one
 * that was missed. Returns a function that unsubscribes.
 */
export function subscribeToNotifications(
  listener: (notification: UserNotification) => void,
): () => void {
  /** Null until the first connection, whose unread notifications are not announced. */
  let newestKnownId: number | null = null;

  function deliverNotification(notification: UserNotification) {
    newestKnownId = Math.max(newestKnownId ?? 0, notification.id);
    listener(notification);
  }

  function handleUnreadSummary({latest}: UnreadSummary) {
    if (newestKnownId === null) {
      newestKnownId = latest?.id ?? 0;
    } else if (latest && latest.id > newestKnownId) {
      deliverNotification(latest);
    }
  }

  function handleConnect() {
    // A failure skips only the alert: the bell and the list fetch their own data.
    fetchUnreadSummary().then(handleUnreadSummary, () => {});
  }

  const socket = getSocket()
    .on('notification:created', deliverNotification)
    .on('connect', handleConnect);
  if (socket.connected) {
    handleConnect();
  }
  return () => {
    socket.off('notification:created', deliverNotification).off('connect', handleConnect);
  };
}
