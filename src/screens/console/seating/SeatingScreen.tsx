import type {EventBooking} from '@feltside/contract';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Shuffle from 'iconsax-react-nativejs/dist/esm/Shuffle';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ChipGroup} from '../../../components/ChipGroup';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {PlayerRow} from '../../../components/PlayerRow';
import {Screen} from '../../../components/Screen';
import {useEventBookings} from '../../../hooks/useEventManagement';
import {useEvent} from '../../../hooks/useEvents';
import type {ScreenProps} from '../../../types/navigation';
import {findSeat, formatSeat} from '../../../utils/bookings';
import {formatEventDay} from '../../../utils/eventDays';
import {DrawSheet} from './DrawSheet';
import {SeatSheet} from './SeatSheet';

export function SeatingScreen({route}: ScreenProps<'Seating'>) {
  const {t} = useTranslation(['console', 'bookings']);
  const {eventId} = route.params;
  const event = useEvent(eventId).data;
  const bookingsQuery = useEventBookings(eventId, 'confirmed');
  const [dayIndex, setDayIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'draw' | 'seat' | null>(null);
  const [selectedBooking, setSelectedBooking] = useState<EventBooking | null>(null);
  const dayCount = event?.days.length ?? 0;
  const dayOptions = Array.from({length: dayCount}, (_, index) => ({
    value: index,
    label: formatEventDay(index, dayCount),
  }));
  const sheetProps = {
    dayIndex,
    dayLabel: dayOptions[dayIndex]?.label,
    defaultStack: String(event?.startingStack ?? ''),
    onClose: () => setOpenSheet(null),
  };

  function openSeatSheet(booking: EventBooking) {
    setSelectedBooking(booking);
    setOpenSheet('seat');
  }

  function renderBooking(booking: EventBooking) {
    const seat = findSeat(booking, dayIndex);
    return (
      <Card padding="rows">
        <PlayerRow
          player={booking.player}
          subtitle={seat ? formatSeat(seat) : t('bookings:seat.unassigned')}
          onPress={() => openSeatSheet(booking)}
        />
      </Card>
    );
  }

  const header = (
    <>
      {dayOptions.length > 1 && (
        <ChipGroup
          label={t('seating.day')}
          options={dayOptions}
          value={dayIndex}
          onChange={setDayIndex}
        />
      )}
      <Button label={t('seating.draw')} icon={Shuffle} onPress={() => setOpenSheet('draw')} />
    </>
  );

  return (
    <Screen title={t('seating.title')} subtitle={event?.name} scroll={false}>
      <PagedList
        query={bookingsQuery}
        items={bookingsQuery.data}
        extraData={dayIndex}
        header={!!bookingsQuery.data?.length && header}
        keyExtractor={booking => booking.id}
        renderItem={renderBooking}
        empty={
          <EmptyState
            icon={People}
            title={t('seating.emptyTitle')}
            message={t('seating.emptyMessage')}
          />
        }
      />
      <DrawSheet {...sheetProps} eventId={eventId} visible={openSheet === 'draw'} />
      {selectedBooking && (
        <SeatSheet {...sheetProps} booking={selectedBooking} visible={openSheet === 'seat'} />
      )}
    </Screen>
  );
}
