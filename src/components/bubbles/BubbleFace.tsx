import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsDueWithin} from '../../hooks/useCountdown';
import type {MySeat} from '../../hooks/useMySeat';
import type {ColorToken} from '../../theme/palettes';
import {BUBBLE_SIZES, type BubbleVariant} from '../../utils/bubbleLayout';
import {formatChips, formatCompactChips} from '../../utils/chips';
import {TURN_WARNING_SECONDS, type SeatStatus} from '../../utils/seatSummary';
import {CountdownRing} from '../CountdownRing';
import {Text} from '../Text';
import {CompactTags, FullTags} from './BubbleTags';
import {MiniHand} from './MiniHand';
import {TurnPulse} from './TurnPulse';

const STATUS_COLORS: Partial<Record<SeatStatus, ColorToken>> = {
  turn: 'accent',
  won: 'success',
  away: 'warning',
  rebuy: 'warning',
};
const MAX_UNABBREVIATED_STACK = 99_999;
const DISC_SHADOW = {boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)'};

interface BubbleFaceProps {
  seat: MySeat;
  variant: BubbleVariant;
  isMostUrgent: boolean;
}

export const BubbleFace = memo(function BubbleFaceView({
  seat,
  variant,
  isMostUrgent,
}: BubbleFaceProps) {
  // The formatters read the current language.
  useTranslation();
  const {status, stack, cards, deadline, durationMs} = seat;
  const isEnding = useIsDueWithin(deadline, TURN_WARNING_SECONDS);
  const {diameter} = BUBBLE_SIZES[variant];
  const isFull = variant === 'full';
  const isTurn = status === 'turn';
  const color = isTurn && isEnding ? 'danger' : STATUS_COLORS[status];
  const Tags = isFull ? FullTags : CompactTags;

  return (
    // A touch must not target a part that can unmount, or the button would miss its end.
    <View aria-hidden className="pointer-events-none flex-1 items-center justify-center">
      <View style={{width: diameter, height: diameter}}>
        {isTurn && color && <TurnPulse color={color} isMostUrgent={isMostUrgent} />}
        <View
          className="absolute inset-0 rounded-full border border-soft/30 bg-card"
          style={DISC_SHADOW}
        />
        {deadline !== null && (
          <CountdownRing
            deadline={deadline}
            durationMs={durationMs}
            size={diameter}
            color={color}
          />
        )}
        <View className="absolute inset-0 items-center justify-center">
          <MiniHand cards={cards} status={status} variant={variant} />
          {isFull && (
            <Text variant="caption" weight="bold" allowFontScaling={false}>
              {stack > MAX_UNABBREVIATED_STACK ? formatCompactChips(stack) : formatChips(stack)}
            </Text>
          )}
        </View>
      </View>
      <View className="absolute -inset-x-1 inset-y-0 items-center justify-between">
        <Tags seat={seat} color={color} isMostUrgent={isMostUrgent} />
      </View>
    </View>
  );
});
