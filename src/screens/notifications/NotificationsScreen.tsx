import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function NotificationsScreen() {
  const {t} = useTranslation('notifications');
  return <Screen title={t('title')} />;
}
