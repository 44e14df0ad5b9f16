import i18next from 'i18next';
import type {MySeat} from '../../hooks/useMySeat';
import {formatChips} from '../../utils/chips';
import {formatCardName} from '../../utils/pokerNames';
import {formatSeatStatus} from '../../utils/seatStatusText';

/** The seat for screen readers. It leaves out countdowns, which would be read again every second. */
export function formatSeatLabel(seat: MySeat): string {
  const {tableName, status, stack, cards} = seat;
  const statusText =
    status === 'turn' || status === 'rebuy'
      ? i18next.t(`spokenStatus.${status}`, {ns: 'bubbles'})
      : formatSeatStatus(seat, 0);
  const stackText = i18next.t('stack', {ns: 'bubbles', amount: formatChips(stack)});
  return [tableName, statusText, stackText, ...cards.map(formatCardName)].join(', ');
}
