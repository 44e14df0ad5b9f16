import EmptyWallet from 'iconsax-react-nativejs/dist/esm/EmptyWallet';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {useWallet} from '../../hooks/useWallets';
import type {ScreenProps} from '../../types/navigation';
import {WalletActivity} from './components/WalletActivity';
import {useTableChipsRefresh} from './hooks/useTableChipsRefresh';

export function WalletScreen({route, navigation}: ScreenProps<'Wallet'>) {
  const {clubId} = route.params;
  const {t} = useTranslation('wallets');
  const walletQuery = useWallet(clubId);
  useTableChipsRefresh();

  const skeleton = (
    <View className="px-5 pt-4">
      <SkeletonList />
    </View>
  );
  const notMemberState = (
    <EmptyState
      icon={EmptyWallet}
      title={t('notMember.title')}
      message={t('notMember.message')}
      action={{label: t('notMember.action'), onPress: () => navigation.navigate('Club', {clubId})}}
    />
  );

  return (
    <Screen title={t('title')} subtitle={walletQuery.data?.club.name} scroll={false}>
      <QueryState query={walletQuery} skeleton={skeleton}>
        {wallet => (wallet ? <WalletActivity wallet={wallet} /> : notMemberState)}
      </QueryState>
    </Screen>
  );
}
