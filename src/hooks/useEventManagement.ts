import type {BookingPeriod, EventInput, SeatDraw, SeatInput} from '@feltside/contract';
import {useMutation} from '@tanstack/react-query';
import {
  assignSeat,
  cancelEvent,
  clearSeat,
  drawSeats,
  fetchClubEvents,
  fetchEventBookings,
  revokeBooking,
  saveEvent,
  type EventKey,
  type SeatKey,
} from '../services/eventManagement';
import {invalidateResources} from '../services/queryClient';
import {usePagedQuery} from './usePagedQuery';

function refreshEvents(): Promise<void> {
  return invalidateResources('bookings', 'events');
}

export function useClubEvents(clubId: string, period: BookingPeriod) {
  return usePagedQuery(['events', 'managed', clubId, period], cursor =>
    fetchClubEvents(clubId, period, cursor),
  );
}

export function useSaveEvent(key: EventKey) {
  return useMutation({
    mutationFn: (input: EventInput) => saveEvent(key, input),
    onSuccess: refreshEvents,
  });
}

export function useCancelEvent() {
  return useMutation({mutationFn: cancelEvent, onSuccess: refreshEvents});
}

export function useEventBookings(eventId: string, filter: 'all' | 'confirmed') {
  return usePagedQuery(['bookings', 'event', eventId, filter], cursor =>
    fetchEventBookings(eventId, filter, cursor),
  );
}

export function useRevokeBooking() {
  return useMutation({mutationFn: revokeBooking, onSuccess: refreshEvents});
}

export function useAssignSeat(key: SeatKey) {
  return useMutation({
    mutationFn: (seat: SeatInput) => assignSeat(key, seat),
    onSuccess: refreshEvents,
  });
}

export function useClearSeat() {
  return useMutation({mutationFn: clearSeat, onSuccess: refreshEvents});
}

export function useDrawSeats(eventId: string, dayIndex: number) {
  return useMutation({
    mutationFn: (draw: SeatDraw) => drawSeats(eventId, dayIndex, draw),
    onSuccess: refreshEvents,
  });
}
