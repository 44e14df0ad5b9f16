import type {EventDay} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Section} from '../../../components/Section';
import {formatDateTime} from '../../../utils/dates';
import {formatEventDay} from '../../../utils/eventDays';

export function EventDays({days}: {days: EventDay[]}) {
  const {t} = useTranslation('events');
  if (days.length < 2) {
    return null;
  }
  return (
    <Section title={t('days')}>
      <Card padding="rows">
        {days.map((day, dayIndex) => (
          <DetailRow
            key={day.id}
            label={formatEventDay(dayIndex, days.length)}
            value={formatDateTime(day.startAt, day.utcOffsetMinutes)}
          />
        ))}
      </Card>
    </Section>
  );
}
