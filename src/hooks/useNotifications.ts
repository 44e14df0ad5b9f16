import {useMutation, useQuery} from '@tanstack/react-query';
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
