import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function EventScreen() {
  const {t} = useTranslation('events');
  return <Screen title={t('title')} />;
}
