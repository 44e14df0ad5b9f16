import {UNSTARTED_STATUSES, type EventSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {formatChips} from '../utils/chips';
import {formatDateTime} from '../utils/dates';
import {useFormatMoney} from './useFormatMoney';

/** The texts that describe an event, on its card and its page. */
export function useEventLabels(event: EventSummary) {
  const {t} = useTranslation(['events', 'common']);
  const formatMoney = useFormatMoney();
  const seatsLeft = event.seatsTotal - event.seatsTaken;
  const isOnline = event.mode === 'online';
  const isUnstarted = UNSTARTED_STATUSES.includes(event.status);

  function getBuyInLabel(): string {
    if (event.buyIn === 0) {
      return t('free');
    }
    return event.currency === null
      ? t('chips', {count: event.buyIn, amount: formatChips(event.buyIn)})
      : formatMoney(event.buyIn, event.currency);
  }

  function getSeatsLabel(): string {
    if (seatsLeft > 0) {
      return t('seatsLeft', {count: seatsLeft});
    }
    return t(isOnline && event.type === 'cash' ? 'tableFull' : 'soldOut');
  }

  return {
    type: t(`common:eventTypes.${event.type}`),
    game: t(`common:games.${event.game}`),
    mode: t(`common:modes.${event.mode}`),
    status: t(`statuses.${event.status}`),
    buyIn: getBuyInLabel(),
    seats: getSeatsLabel(),
    start:
      isOnline && isUnstarted && event.type === 'sitgo'
        ? t('whenFull')
        : formatDateTime(event.startAt, event.utcOffsetMinutes),
  };
}
