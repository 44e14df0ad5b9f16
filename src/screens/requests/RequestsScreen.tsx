import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function RequestsScreen() {
  const {t} = useTranslation('requests');
  return <Screen title={t('title')} />;
}
