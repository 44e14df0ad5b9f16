import {memo} from 'react';
import {useCountdown} from '../../../hooks/useCountdown';
import {PALETTES, type ColorToken} from '../../../theme/palettes';
import {formatChipsWithin} from '../../../utils/chips';
import {formatCountdown} from '../../../utils/dates';
import {TURN_WARNING_SECONDS} from '../../../utils/seatSummary';
import {translateTable as t} from '../../../utils/translateTable';
import {FeltPill} from './FeltPill';
import type {SeatStatus} from './seatStatus';

/** The other statuses are grey. */
const BRIGHT_COLORS: Partial<Record<SeatStatus, ColorToken>> = {
  turn: 'accent',
  won: 'accent',
  bet: 'gold',
  raise: 'gold',
  call: 'success',
  check: 'link',
  all_in: 'danger',
};

interface SeatTagProps {
  status: SeatStatus;
  /** The end of the turn or of the rebuy window. */
  deadline: number | null;
  wonAmount: number;
  height: number;
  scale: number;
}

export const SeatTag = memo(function SeatTagView({
  status,
  deadline,
  wonAmount,
  height,
  scale,
}: SeatTagProps) {
  const isTimer = status === 'turn' || status === 'rebuy';
  const seconds = useCountdown(isTimer ? deadline : null);
  const color =
    status === 'turn' && seconds <= TURN_WARNING_SECONDS ? 'danger' : BRIGHT_COLORS[status];
  return (
    <FeltPill
      aria-hidden={!isTimer}
      role={isTimer ? 'timer' : undefined}
      height={height}
      size={9.5 * scale}
      color={color ? 'on-accent' : 'ink'}
      backgroundColor={PALETTES.dark[color ?? 'line']}>
      {t(`seat.tags.${status}`, {
        time: formatCountdown(seconds * 1000),
        amount: formatChipsWithin(wonAmount, 6),
      })}
    </FeltPill>
  );
});
