import type {UserNotification} from '@feltside/contract';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useMarkNotificationsRead} from '../hooks/useNotifications';
import {usePlatform} from '../platform/PlatformContext';
import {subscribeToNotifications} from '../services/notificationFeed';
import {invalidateResources} from '../services/queryClient';
import {openLink} from '../store/links';
import {registerPush} from '../store/pushPermission';
import {useSessionStore} from '../store/session';
import {formatNotification} from '../utils/notifications';
import {showToast} from './Toast';

/** Announces each new notification: as a toast, or through PushService in the background. */
export function NotificationAlerts() {
  const {push} = usePlatform();
  const playerId = useSessionStore(({user}) => (user?.profile ? user.id : null));
  const {mutate: markRead} = useMarkNotificationsRead();

  useEffect(() => {
    if (playerId === null) {
      return undefined;
    }

    const withdrawals: (() => void)[] = [];

    function announceNotification({id, payload}: UserNotification) {
      const {title, body} = formatNotification(payload);
      void invalidateResources('notifications');
      if (AppState.currentState === 'background') {
        if (push) {
          withdrawals.push(
            push.showLocal({id: `notification-${id}`, title, body, link: payload.link}),
          );
        }
        return;
      }
      showToast({
        title,
        message: body,
        onPress() {
          markRead({firstId: id, lastId: id});
          openLink(payload.link);
        },
      });
    }

    if (push) {
      void registerPush(push);
    }
    const unsubscribe = subscribeToNotifications(announceNotification);
    return () => {
      unsubscribe();
      // The next user of the device must not see this player's notices.
      withdrawals.forEach(withdraw => withdraw());
    };
  }, [playerId, push, markRead]);

  return null;
}
