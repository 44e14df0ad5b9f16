import type {BookingSummary} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {BookingBadge} from '../../../components/BookingBadge';
import {EventCard} from '../../../components/EventCard';
import {Text} from '../../../components/Text';
import {formatSeat} from '../../../utils/bookings';
import {CancelBookingButton} from './CancelBookingButton';

export function BookingCard({booking}: {booking: BookingSummary}) {
  const navigation = useNavigation();
  const latestSeat = booking.seats.at(-1);
  return (
    <View className="rounded-card bg-tonal">
      <EventCard
        event={booking.event}
        status={<BookingBadge booking={booking} className="mt-1" />}
        onPress={() => navigation.navigate('Booking', {bookingId: booking.id})}
      />
      {booking.status === 'seated' && latestSeat && (
        <Text variant="label" weight="semibold" className="px-4 py-3 text-center">
          {formatSeat(latestSeat)}
        </Text>
      )}
      {booking.status === 'pending' && <CancelBookingButton booking={booking} />}
    </View>
  );
}
