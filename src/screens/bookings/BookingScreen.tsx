import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function BookingScreen() {
  const {t} = useTranslation('bookings');
  return <Screen title={t('title')} />;
}
