import type {EventDay} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Section} from '../../../components/Section';
import {formatDateTime} from '../../../utils/dates';

export function EventDays({days}: {days: EventDay[]}) {
  const {t} = useTranslation('events');
  if (days.length < 2) {
    return null;
  }
  return (
    <Section title={t('days')}>
      <Card padding="rows">
        {days.map(day => (
          <DetailRow
            key={day.id}
            label={day.label}
            value={formatDateTime(day.startAt, day.utcOffsetMinutes)}
          />
        ))}
      </Card>
    </Section>
  );
}
