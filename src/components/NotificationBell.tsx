import {useNavigation} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

export function NotificationBell() {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Notification}
      label={t('title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
