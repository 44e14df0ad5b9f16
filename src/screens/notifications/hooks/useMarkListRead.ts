import type {UserNotification} from '@feltside/contract';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useMarkNotificationsRead} from '../../../hooks/useNotifications';

/**
 * While the list is in view, marks everything up to its newest item as read. Returns the ids that
 * were unread during this visit, which stay highlighted.
 */
export function useMarkListRead(notifications: UserNotification[] | undefined): Set<number> {
  const {mutate: markRead} = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState(new Set<number>());

  useFocusEffect(
    useCallback(() => {
      const unreadIds = notifications?.filter(({readAt}) => readAt === null).map(({id}) => id);
      if (unreadIds?.length) {
        setNewIds(previousIds => new Set([...previousIds, ...unreadIds]));
        markRead({firstId: 0, lastId: Math.max(...unreadIds)});
      }
    }, [notifications, markRead]),
  );

  return newIds;
}
