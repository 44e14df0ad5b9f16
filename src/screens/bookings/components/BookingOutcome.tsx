import {acceptsBookings, type Booking} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {BookingBadge} from '../../../components/BookingBadge';
import {Card} from '../../../components/Card';
import {PaymentDetails} from '../../../components/PaymentDetails';
import {ReserveButton} from '../../../components/ReserveButton';
import {Text} from '../../../components/Text';
import {getBookingState} from '../../../utils/bookings';

function getOutcome(booking: Booking) {
  const state = getBookingState(booking);
  switch (state) {
    case 'expired':
      return booking.payment?.status === 'created' ? 'unconfirmed' : 'expired';
    case 'cancelled':
    case 'refund_due':
    case 'refunded':
      return state;
    default:
      if (booking.event.status === 'finished') {
        return 'finished';
      }
      return state === 'seated' ? 'seated' : 'paid';
  }
}

/** A booking that is no longer pending: what happened, and what comes next. */
export function BookingOutcome({booking}: {booking: Booking}) {
  const {t} = useTranslation('bookings');
  const {event, payment} = booking;
  return (
    <Card className="gap-3">
      <BookingBadge booking={booking} className="self-start" />
      <Text role="status">{t(`outcomes.${getOutcome(booking)}`)}</Text>
      {payment && payment.status !== 'rejected' && <PaymentDetails payment={payment} />}
      {booking.status === 'expired' && acceptsBookings(event) && (
        <ReserveButton event={event} label={t('reserveAgain')} />
      )}
    </Card>
  );
}
