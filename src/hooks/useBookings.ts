import type {Booking, BookingPeriod} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {
  cancelBooking,
  fetchActiveBooking,
  fetchBooking,
  fetchBookings,
  reserveSeat,
  startPayment,
} from '../services/bookings';
import {invalidateResources, queryClient} from '../services/queryClient';
import {usePagedQuery} from './usePagedQuery';

function getBookingKey(bookingId: string) {
  return ['bookings', 'detail', bookingId];
}

function cacheBooking(booking: Booking): void {
  queryClient.setQueryData(getBookingKey(booking.id), booking);
}

/** A refusal, such as a sold-out event, also shows that the cache is stale. */
function refreshBookings(): void {
  void invalidateResources('bookings', 'events');
}

export function useBookings(period: BookingPeriod) {
  return usePagedQuery(['bookings', 'list', period], cursor => fetchBookings(period, cursor));
}

export function useBooking(bookingId: string) {
  return useQuery({queryKey: getBookingKey(bookingId), queryFn: () => fetchBooking(bookingId)});
}

export function useActiveBooking(eventId: string) {
  return useQuery({
    queryKey: ['bookings', 'active', eventId],
    queryFn: () => fetchActiveBooking(eventId),
  });
}

export function useReserveSeat() {
  return useMutation({
    mutationFn: reserveSeat,
    onSuccess: cacheBooking,
    onSettled: refreshBookings,
  });
}

export function useStartPayment() {
  return useMutation({
    mutationFn: startPayment,
    onSuccess: cacheBooking,
    onSettled: refreshBookings,
  });
}

export function useCancelBooking() {
  return useMutation({mutationFn: cancelBooking, onSettled: refreshBookings});
}
