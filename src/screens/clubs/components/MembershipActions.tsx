import type {ClubDetail} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import EmptyWallet from 'iconsax-react-nativejs/dist/esm/EmptyWallet';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {JoinButton} from '../../../components/JoinButton';

export function MembershipActions({club}: {club: ClubDetail}) {
  const {id: clubId, membership} = club;
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();

  if (membership?.status === 'active') {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('wallet')}
          icon={EmptyWallet}
          variant="tonal"
          onPress={() => navigation.navigate('Wallet', {clubId})}
          className="grow"
        />
        {membership.role === 'manager' && (
          <Button
            label={t('manage')}
            icon={Setting2}
            onPress={() => navigation.navigate('Console', {clubId})}
            className="grow"
          />
        )}
      </View>
    );
  }
  if (membership?.status === 'requested') {
    return <Banner message={t('membership.requested')} />;
  }
  return (
    <>
      {membership?.status === 'rejected' && (
        <Banner tone="warning" message={t('membership.rejected')} />
      )}
      <JoinButton
        clubId={clubId}
        label={t(club.isPrivate || membership ? 'membership.request' : 'membership.join')}
      />
    </>
  );
}
