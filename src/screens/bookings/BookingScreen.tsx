import {canPlayerCancel} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {EventCard} from '../../components/EventCard';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useBooking} from '../../hooks/useBookings';
import type {ScreenProps} from '../../types/navigation';
import {BookingOutcome} from './components/BookingOutcome';
import {BookingSeats} from './components/BookingSeats';
import {CancelBookingButton} from './components/CancelBookingButton';
import {Checkout} from './components/Checkout';

export function BookingScreen({route}: ScreenProps<'Booking'>) {
  const {t} = useTranslation('bookings');
  const bookingQuery = useBooking(route.params.bookingId);
  return (
    <Screen title={t('title')} subtitle={bookingQuery.data?.event.name}>
      <QueryState query={bookingQuery}>
        {booking => (
          <>
            {booking.status === 'pending' ? (
              <Checkout booking={booking} />
            ) : (
              <BookingOutcome booking={booking} />
            )}
            {booking.status === 'seated' && <BookingSeats booking={booking} />}
            <EventCard event={booking.event} />
            {canPlayerCancel(booking) && <CancelBookingButton booking={booking} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
