import {getBuyInRange} from '@feltside/poker';
import {useNavigation} from '@react-navigation/native';
import {useTapGuard} from '../../../hooks/useTapGuard';
import {useWallet} from '../../../hooks/useWallets';
import {formatChips} from '../../../utils/chips';
import {translateTable as t} from '../../../utils/translateTable';
import {useOpenPlayTab} from '../hooks/useOpenPlayTab';
import {ControlButton} from './ControlButton';
import {ActionRow, ControlMessage, OptionRow} from './ControlRow';
import type {ControlsProps} from './controlsProps';

interface NextAction {
  message: string;
  label: string;
  onPress: () => void;
}

/** Why the user has no seat, and the next step. */
function useNextAction({table, openPanel}: ControlsProps): NextAction {
  const navigation = useNavigation();
  const openPlayTab = useOpenPlayTab();
  const {info, view} = table;
  const wallet = useWallet(info.club.id).data;
  const minBuyIn = getBuyInRange(view.settings).min;

  if (view.settings.mode === 'tournament') {
    return {
      message: t(view.status === 'closed' ? 'watching.closed' : 'watching.tournament'),
      label: t('watching.viewTournament'),
      onPress: () => navigation.navigate('Event', {eventId: info.eventId}),
    };
  }
  if (view.status !== 'open' || !view.seats.includes(null)) {
    return {
      message: t(view.status === 'open' ? 'watching.full' : 'watching.closed'),
      label: t('watching.otherTables'),
      onPress: openPlayTab,
    };
  }
  if (wallet && wallet.balance < minBuyIn) {
    const isRequested = wallet.latestChipRequest?.status === 'open';
    return {
      message: isRequested
        ? t('watching.requested')
        : t('watching.needsChips', {amount: formatChips(minBuyIn)}),
      label: t(isRequested ? 'watching.viewRequest' : 'purchase.requestChips'),
      onPress: () => openPanel('requestChips'),
    };
  }
  return {
    message: t('watching.seatFree'),
    label: t('watching.sitDown'),
    onPress: () => openPanel('sit'),
  };
}

export function WatcherControls(props: ControlsProps) {
  const {message, ...button} = useNextAction(props);
  const isGuarded = useTapGuard();
  const {view, endedSession} = props.table;
  const reason = view.status === 'open' ? endedSession?.reason : null;
  const hasSeatExpired = reason === 'rebuy_expired' || reason === 'sat_out_too_long';
  return (
    <>
      <OptionRow role="status" aria-live="polite">
        <ControlMessage message={hasSeatExpired ? t(`watching.${reason}`) : message} />
      </OptionRow>
      <ActionRow>
        <ControlButton {...button} tone="accent" isLocked={isGuarded} />
      </ActionRow>
    </>
  );
}
