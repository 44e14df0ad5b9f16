import {bookingRoutes, type BookingPeriod} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchBookings(period: BookingPeriod, cursor?: string) {
  return callRoute(bookingRoutes.list, {query: {period, cursor}});
}

export function fetchBooking(bookingId: string) {
  return callRoute(bookingRoutes.get, {params: {bookingId}});
}

export function fetchActiveBooking(eventId: string) {
  return callRoute(bookingRoutes.findByEvent, {params: {eventId}});
}

export function reserveSeat(eventId: string) {
  return callRoute(bookingRoutes.reserve, {params: {eventId}});
}

export function startPayment(bookingId: string) {
  return callRoute(bookingRoutes.startPayment, {params: {bookingId}});
}

export function cancelBooking(bookingId: string) {
  return callRoute(bookingRoutes.cancel, {params: {bookingId}});
}
