import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function TableScreen() {
  const {t} = useTranslation('table');
  return <Screen title={t('title')} />;
}
