import {WEEKDAYS, type ClubDetail, type Weekday} from '@feltside/contract';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {callPhone} from '../../../components/callPhone';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useCountryNames} from '../../../hooks/useLocaleOptions';
import {formatTimeOfDay, formatWeekday} from '../../../utils/dates';

/** Today's hours, which expand to the whole week. */
function WeeklyHours({club}: {club: ClubDetail}) {
  const {t} = useTranslation('clubs');
  const [isExpanded, setIsExpanded] = useState(false);
  const todayIndex = moment().utcOffset(club.utcOffsetMinutes).isoWeekday() - 1;

  function formatHours(weekday: Weekday): string {
    const hours = club.hours[weekday];
    if (!hours) {
      return t('hours.closed');
    }
    return hours.open === '00:00' && hours.close === '00:00'
      ? t('hours.alwaysOpen')
      : `${formatTimeOfDay(hours.open)} – ${formatTimeOfDay(hours.close)}`;
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('hours.today', {hours: WEEKDAYS.map(formatHours)[todayIndex]})}
        subtitle={t('hours.title')}
        trailing={<Icon icon={isExpanded ? ArrowUp2 : ArrowDown2} color="soft" size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        WEEKDAYS.map(weekday => (
          <DetailRow key={weekday} label={formatWeekday(weekday)} value={formatHours(weekday)} />
        ))}
    </>
  );
}

export function ClubContact({club}: {club: ClubDetail}) {
  const {t} = useTranslation('clubs');
  const countryName = useCountryNames()?.[club.country];
  const {phone, formattedPhone} = club;
  return (
    <Card padding="rows">
      <ListRow icon={Location} title={club.address ?? t('noAddress')} subtitle={countryName} />
      {!!phone && (
        <ListRow
          icon={Call}
          title={formattedPhone ?? phone}
          subtitle={t('call')}
          onPress={() => callPhone(phone)}
        />
      )}
      {Object.keys(club.hours).length > 0 && <WeeklyHours club={club} />}
    </Card>
  );
}
