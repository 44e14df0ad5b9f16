import type {EventDetail} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ChipShortfall} from '../../../components/ChipShortfall';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {JoinButton} from '../../../components/JoinButton';
import {RequestChipsSheet} from '../../../components/RequestChipsSheet';
import {Text} from '../../../components/Text';
import {useRegister} from '../../../hooks/useTournaments';
import {useWallet} from '../../../hooks/useWallets';
import {formatChips} from '../../../utils/chips';

function RegisterButton({event}: {event: EventDetail}) {
  const {t} = useTranslation('tournaments');
  const wallet = useWallet(event.club.id).data;
  const register = useRegister();
  const [isRequestingChips, setIsRequestingChips] = useState(false);
  const isFree = event.buyIn === 0;
  return (
    <View className="gap-2">
      <ErrorBanner error={register.error} />
      {wallet && wallet.balance < event.buyIn && !register.isPending ? (
        <ChipShortfall wallet={wallet} onRequestChips={() => setIsRequestingChips(true)} />
      ) : (
        <Button
          label={isFree ? t('register') : t('registerFor', {amount: formatChips(event.buyIn)})}
          loading={register.isPending}
          requiresConnection
          onPress={() => register.mutate(event)}
        />
      )}
      {wallet && !isFree && (
        <Text variant="detail" color="soft" className="text-center">
          {t('walletBalance', {amount: formatChips(wallet.balance)})}
        </Text>
      )}
      <RequestChipsSheet
        clubId={event.club.id}
        defaultAmount={event.buyIn}
        visible={isRequestingChips}
        onClose={() => setIsRequestingChips(false)}
      />
    </View>
  );
}

export function RegisterAction({event}: {event: EventDetail}) {
  const {t} = useTranslation('tournaments');
  if (event.seatsTaken === event.seatsTotal) {
    return <Banner message={t('full')} />;
  }
  if (event.membership?.status === 'requested') {
    return <Banner message={t('joinRequested')} />;
  }
  if (event.membership?.status !== 'active') {
    return (
      <View className="gap-2">
        <Banner message={t('membersOnly', {club: event.club.name})} />
        <JoinButton clubId={event.club.id} label={t('joinClub')} />
      </View>
    );
  }
  return <RegisterButton event={event} />;
}
