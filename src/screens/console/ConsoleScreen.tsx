import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function ConsoleScreen() {
  const {t} = useTranslation('console');
  return <Screen title={t('title')} />;
}
