import type {Wallet} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {ListRow} from '../../../components/ListRow';
import {useConfirm} from '../../../hooks/useConfirm';
import {useLeaveClub} from '../../../hooks/useMembers';
import {formatChips} from '../../../utils/chips';
import {countOwnedChips} from '../countOwnedChips';

export function ClubActions({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaveClub = useLeaveClub();
  const clubId = wallet.club.id;

  async function confirmLeaving() {
    const count = countOwnedChips(wallet);
    const chipsNotice =
      count > 0 ? [t('clubs.leaveChips', {count, amount: formatChips(count)})] : [];
    const isConfirmed = await confirm({
      title: t('clubs.leaveTitle', {club: wallet.club.name}),
      message: [t('clubs.leaveMessage'), ...chipsNotice].join(' '),
      confirmLabel: t('clubs.leave'),
      destructive: true,
    });
    if (isConfirmed) {
      leaveClub.mutate(clubId);
    }
  }

  return (
    <View>
      {wallet.role === 'manager' && (
        <ListRow
          title={t('clubs.manage')}
          icon={Setting2}
          onPress={() => navigation.navigate('Console', {clubId})}
        />
      )}
      <ListRow
        title={t('clubs.view')}
        icon={Shop}
        onPress={() => navigation.navigate('Club', {clubId})}
      />
      <ListRow
        title={t('clubs.leave')}
        icon={Logout}
        destructive
        disabled={leaveClub.isPending}
        requiresConnection
        onPress={confirmLeaving}
      />
      <ErrorBanner error={leaveClub.error} />
    </View>
  );
}
