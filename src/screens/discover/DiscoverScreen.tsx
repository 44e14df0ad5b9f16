import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function DiscoverScreen() {
  const {t} = useTranslation('common');
  return <Screen title={t('tabs.discover')} />;
}
