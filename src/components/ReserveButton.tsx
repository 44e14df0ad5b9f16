import type {EventSummary} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useReserveSeat} from '../hooks/useBookings';
import {Button} from './Button';
import {showErrorToast} from './Toast';

/** Reserves a seat at a live event and opens the booking. */
export function ReserveButton({event, label}: {event: EventSummary; label: string}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const reserveSeat = useReserveSeat();
  const isSoldOut = event.seatsTaken >= event.seatsTotal;

  // The socket's refresh can unmount this button first, which would drop a `mutate` callback.
  function reserveAndOpen() {
    reserveSeat
      .mutateAsync(event.id)
      .then(booking => navigation.navigate('Booking', {bookingId: booking.id}), showErrorToast);
  }

  return (
    <Button
      label={isSoldOut ? t('soldOut') : label}
      variant={isSoldOut ? 'tonal' : 'filled'}
      disabled={isSoldOut}
      loading={reserveSeat.isPending}
      requiresConnection
      onPress={reserveAndOpen}
    />
  );
}
