import {hasEventEnded, type EventSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {EventCard} from '../../../components/EventCard';
import {Text} from '../../../components/Text';

export function ManagedEventCard({event, onPress}: {event: EventSummary; onPress?: () => void}) {
  const {t} = useTranslation(['console', 'events']);
  const {status, seatsTaken, seatsTotal} = event;
  return (
    <EventCard
      event={event}
      onPress={onPress}
      status={
        <Text variant="caption" color={status === 'cancelled' ? 'danger' : 'soft'}>
          {hasEventEnded(event)
            ? t(`events:statuses.${status}`)
            : t('events.seatsTaken', {seatsTaken, seatsTotal})}
        </Text>
      }
    />
  );
}
