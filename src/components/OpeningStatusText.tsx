import type {ClubListing} from '@feltside/contract';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../utils/dates';
import {getOpeningStatus} from '../utils/openingHours';
import {Text} from './Text';

/** "Open until 04:00" or "Opens Fri 20:00", in the club's time zone. */
export function OpeningStatusText({club}: {club: ClubListing}) {
  const {t} = useTranslation('clubs');
  const now = Date.now();
  const status = getOpeningStatus(club, now);
  if (status.kind === 'unknown') {
    return null;
  }
  if (status.kind === 'closed') {
    const opening = moment(status.opensAt).utcOffset(club.utcOffsetMinutes);
    return (
      <Text variant="detail" weight="semibold" color="warning">
        {t(opening.isSame(now, 'day') ? 'hours.opensToday' : 'hours.opensOn', {
          day: opening.format('ddd'),
          time: formatTime(status.opensAt, club.utcOffsetMinutes),
        })}
      </Text>
    );
  }
  return (
    <Text variant="detail" weight="semibold" color="success">
      {status.kind === 'open'
        ? t('hours.openUntil', {time: formatTime(status.closesAt, club.utcOffsetMinutes)})
        : t('hours.alwaysOpen')}
    </Text>
  );
}
