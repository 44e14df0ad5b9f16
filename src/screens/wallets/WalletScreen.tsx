import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function WalletScreen() {
  const {t} = useTranslation('wallets');
  return <Screen title={t('title')} />;
}
