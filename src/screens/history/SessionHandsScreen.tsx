import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function SessionHandsScreen() {
  const {t} = useTranslation('history');
  return <Screen title={t('title')} />;
}
