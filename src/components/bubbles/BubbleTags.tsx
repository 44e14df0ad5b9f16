import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Wifi from 'iconsax-react-nativejs/dist/esm/Wifi';
import {useCountdown} from '../../hooks/useCountdown';
import type {MySeat} from '../../hooks/useMySeat';
import type {ColorToken} from '../../theme/palettes';
import {formatCompactChips} from '../../utils/chips';
import {formatCountdown} from '../../utils/dates';
import {abbreviateTableName, formatSeatStatus} from '../../utils/seatStatusText';
import type {SeatStatus} from '../../utils/seatSummary';
import {CloseGlyph} from '../glyphs';
import type {Glyph} from '../Icon';
import {BubbleTag} from './BubbleTag';

/** A compact bubble has no room for the status in words. */
const STATUS_ICONS: Partial<Record<SeatStatus, Glyph>> = {
  folded: CloseGlyph,
  won: Cup,
  away: Pause,
  reconnecting: Wifi,
};

interface TagsProps {
  seat: MySeat;
  color: ColorToken | undefined;
  isMostUrgent: boolean;
}

export function FullTags({seat, color, isMostUrgent}: TagsProps) {
  const secondsLeft = useCountdown(seat.deadline);
  return (
    <>
      <BubbleTag size="small" label={seat.tableName} fill={isMostUrgent ? color : undefined} />
      <BubbleTag size="large" label={formatSeatStatus(seat, secondsLeft)} fill={color} />
    </>
  );
}

export function CompactTags({seat, color, isMostUrgent}: TagsProps) {
  const secondsLeft = useCountdown(seat.deadline);
  const {tableName, status, stack} = seat;
  const initials = abbreviateTableName(tableName);
  return (
    <>
      <BubbleTag
        size="small"
        label={status === 'turn' ? `${initials} · ${secondsLeft}` : initials}
        icon={STATUS_ICONS[status]}
        fill={isMostUrgent ? color : undefined}
      />
      <BubbleTag
        size="medium"
        label={status === 'rebuy' ? formatCountdown(secondsLeft * 1000) : formatCompactChips(stack)}
        fill={color}
      />
    </>
  );
}
