import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, type BadgeTone} from '../../../components/Badge';
import {formatSeatLabel} from '../../../components/bubbles/formatSeatLabel';
import {MiniHand} from '../../../components/bubbles/MiniHand';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useCountdown} from '../../../hooks/useCountdown';
import {useLiveTable} from '../../../hooks/useLiveTables';
import {useMySeat, type MySeat} from '../../../hooks/useMySeat';
import {openTable} from '../../../store/tableInView';
import {ThemeScope} from '../../../theme/ThemeScope';
import {formatChips} from '../../../utils/chips';
import {formatSeatStatus} from '../../../utils/seatStatusText';
import type {SeatStatus} from '../../../utils/seatSummary';
import {formatStakes} from '../../../utils/stakes';

const CARD_CLASSES = 'min-h-[94px] flex-row items-center gap-3 p-3';

const STATUS_TONES: Partial<Record<SeatStatus, BadgeTone>> = {
  turn: 'accent',
  won: 'success',
  away: 'warning',
  rebuy: 'warning',
};

function StatusBadge({seat, actorName}: {seat: MySeat; actorName: string | undefined}) {
  const {t} = useTranslation('play');
  const secondsLeft = useCountdown(seat.deadline);
  const label =
    seat.status === 'waiting' && actorName
      ? t('seats.playerTurn', {name: actorName})
      : formatSeatStatus(seat, secondsLeft);
  return <Badge label={label} tone={STATUS_TONES[seat.status]} className="shrink" />;
}

function LiveSeatCard({tableId}: {tableId: string}) {
  const {t} = useTranslation('play');
  const view = useLiveTable(tableId)?.view;
  const seat = useMySeat(tableId);
  if (!view || !seat) {
    return null;
  }
  const actor = view.hand?.turn && view.seats[view.hand.turn.seatIndex];
  return (
    <Card
      aria-label={t('seats.open', {seat: formatSeatLabel(seat)})}
      onPress={() => openTable(tableId)}
      padding="none"
      className={CARD_CLASSES}>
      <ThemeScope
        scheme="dark"
        className="h-[68px] w-[68px] items-center justify-center rounded-field bg-felt-edge">
        <MiniHand cards={seat.cards} status={seat.status} variant="full" />
      </ThemeScope>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {seat.tableName}
        </Text>
        <Text variant="detail" color="soft" numberOfLines={1}>
          {formatStakes(view.settings)}
        </Text>
        <View className="mt-0.5 flex-row items-center gap-2">
          <Text weight="bold">{formatChips(seat.stack)}</Text>
          <StatusBadge seat={seat} actorName={actor?.name} />
        </View>
      </View>
    </Card>
  );
}

/** Play stays mounted under the table screen, where its cards would redraw for every event. */
export function MySeatCard({tableId}: {tableId: string}) {
  return useIsFocused() ? (
    <LiveSeatCard tableId={tableId} />
  ) : (
    <Card padding="none" className={CARD_CLASSES} />
  );
}
