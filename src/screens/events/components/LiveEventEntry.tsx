import {
  acceptsBookings,
  BOOKING_HOLD_MINUTES,
  type BookingSummary,
  type EventSummary,
} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BookingBadge} from '../../../components/BookingBadge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PayButton} from '../../../components/PayButton';
import {ReserveButton} from '../../../components/ReserveButton';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useActiveBooking} from '../../../hooks/useBookings';
import {formatSeat} from '../../../utils/bookings';

function ActiveBookingCard({booking}: {booking: BookingSummary}) {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const latestSeat = booking.seats.at(-1);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="subheading">{t('yourBooking')}</Text>
        <BookingBadge booking={booking} />
      </View>
      {latestSeat && <Text>{formatSeat(latestSeat)}</Text>}
      {booking.status === 'pending' && <PayButton booking={booking} />}
      <Button
        label={t('viewBooking')}
        variant="tonal"
        onPress={() => navigation.navigate('Booking', {bookingId: booking.id})}
      />
    </Card>
  );
}

export function LiveEventEntry({event}: {event: EventSummary}) {
  const {t} = useTranslation('bookings');
  const {data, isLoading} = useActiveBooking(event.id);
  if (data?.booking) {
    return <ActiveBookingCard booking={data.booking} />;
  }
  if (!acceptsBookings(event)) {
    return null;
  }
  if (isLoading) {
    return <Skeleton className="h-12 rounded-full" />;
  }
  return (
    <View className="gap-2">
      <ReserveButton event={event} label={t('reserve')} />
      {event.buyIn > 0 && event.seatsTaken < event.seatsTotal && (
        <Text variant="detail" color="soft" className="text-center">
          {t('reserveHint', {minutes: BOOKING_HOLD_MINUTES})}
        </Text>
      )}
    </View>
  );
}
