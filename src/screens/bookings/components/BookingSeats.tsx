import type {Booking, SeatAssignment} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {findSeat, formatSeat} from '../../../utils/bookings';
import {formatChips} from '../../../utils/chips';
import {formatDateTime} from '../../../utils/dates';
import {formatEventDay} from '../../../utils/eventDays';

function SeatCard({seat}: {seat: SeatAssignment | undefined}) {
  const {t} = useTranslation('bookings');
  if (!seat) {
    return (
      <Card>
        <Text color="soft">{t('seat.unassigned')}</Text>
      </Card>
    );
  }
  const figures = [
    {label: t('seat.table'), value: seat.tableNumber},
    {label: t('seat.seat'), value: seat.seatNumber},
    {label: t('seat.stack'), value: formatChips(seat.stack)},
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={formatSeat(seat)}
      className="flex-row flex-wrap justify-around gap-x-4 rounded-card bg-accent p-4">
      {figures.map(({label, value}) => (
        <View key={label} className="items-center">
          <Text variant="detail" weight="medium" color="on-accent">
            {label}
          </Text>
          <Text variant="title" color="on-accent">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BookingSeats({booking}: {booking: Booking}) {
  const {days} = booking;
  if (days.length < 2) {
    return <SeatCard seat={findSeat(booking, 0)} />;
  }
  return days.map((day, dayIndex) => (
    <Section
      key={day.id}
      title={formatEventDay(dayIndex, days.length)}
      action={
        <Text variant="detail" color="soft">
          {formatDateTime(day.startAt, day.utcOffsetMinutes)}
        </Text>
      }>
      <SeatCard seat={findSeat(booking, dayIndex)} />
    </Section>
  ));
}
