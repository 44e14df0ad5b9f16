import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function PlayScreen() {
  const {t} = useTranslation('common');
  return <Screen title={t('tabs.play')} />;
}
