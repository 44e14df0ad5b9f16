import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {usePlatform} from '../platform/PlatformContext';
import {
  fetchNotifications,
  fetchUnreadSummary,
  markNotificationsRead,
} from '../services/notifications';
import {invalidateResources} from '../services/queryClient';
import {usePagedQuery} from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery(['notifications', 'list'], fetchNotifications);
}

export function useUnreadCount(): number {
  const query = useQuery({queryKey: ['notifications', 'unread'], queryFn: fetchUnreadSummary});
  return query.data?.count ?? 0;
}

export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => invalidateResources('notifications'),
  });
}

/** Checks again on each return to the app, such as from the system settings. */
export function useIsPushDenied(): boolean {
  const {push} = usePlatform();
  const {data: isGranted} = useQuery({
    queryKey: ['pushPermission'],
    queryFn: push ? () => push.register() : skipToken,
    networkMode: 'always',
    meta: {persist: false},
  });
  return isGranted === false;
}
