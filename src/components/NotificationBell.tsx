import {useNavigation} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {useUnreadCount} from '../hooks/useNotifications';
import {IconButton} from './IconButton';

export function NotificationBell() {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Notification}
      label={unreadCount > 0 ? t('unread', {count: unreadCount}) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
