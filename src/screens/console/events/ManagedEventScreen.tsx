import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useEventBookings} from '../../../hooks/useEventManagement';
import {useEvent} from '../../../hooks/useEvents';
import type {ScreenProps} from '../../../types/navigation';
import {EventActions} from './EventActions';
import {EventBookingCard} from './EventBookingCard';
import {ManagedEventCard} from './ManagedEventCard';

export function ManagedEventScreen({route}: ScreenProps<'ManagedEvent'>) {
  const {t} = useTranslation('console');
  const {eventId} = route.params;
  const eventQuery = useEvent(eventId);
  const bookingsQuery = useEventBookings(eventId, 'all');
  const isLive = eventQuery.data?.mode === 'live';
  const header = (
    <QueryState query={eventQuery}>
      {event => (
        <>
          <ManagedEventCard event={event} />
          <EventActions event={event} />
          {isLive && <Section title={t('bookings.title')} />}
        </>
      )}
    </QueryState>
  );
  return (
    <Screen title={t('events.manageTitle')} scroll={false}>
      <PagedList
        query={bookingsQuery}
        items={bookingsQuery.data}
        header={bookingsQuery.data && header}
        keyExtractor={booking => booking.id}
        renderItem={booking => <EventBookingCard key={booking.id} booking={booking} />}
        empty={
          isLive && (
            <EmptyState
              icon={Ticket}
              title={t('bookings.emptyTitle')}
              message={t('bookings.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
