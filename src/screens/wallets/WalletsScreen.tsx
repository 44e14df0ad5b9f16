import {useNavigation} from '@react-navigation/native';
import EmptyWallet from 'iconsax-react-nativejs/dist/esm/EmptyWallet';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useWallets} from '../../hooks/useWallets';
import {WalletCard} from './components/WalletCard';
import {useTableChipsRefresh} from './hooks/useTableChipsRefresh';

export function WalletsScreen() {
  const {t} = useTranslation(['wallets', 'common']);
  const navigation = useNavigation();
  const wallets = useWallets();
  useTableChipsRefresh();
  return (
    <Screen title={t('common:tabs.wallets')} scroll={false}>
      <PagedList
        query={wallets}
        items={wallets.data}
        keyExtractor={wallet => wallet.club.id}
        renderItem={wallet => <WalletCard wallet={wallet} />}
        empty={
          <EmptyState
            icon={EmptyWallet}
            title={t('noWallets.title')}
            message={t('noWallets.message')}
            action={{
              label: t('noWallets.action'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </Screen>
  );
}
