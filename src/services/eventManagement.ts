import {
  bookingRoutes,
  eventEditorRoutes,
  type BookingPeriod,
  type EventInput,
  type SeatDraw,
  type SeatInput,
} from '@feltside/contract';
import {callRoute} from './apiClient';

export interface EventKey {
  clubId: string;
  eventId: string;
}

export interface SeatKey {
  bookingId: string;
  dayIndex: number;
}

export function fetchClubEvents(clubId: string, period: BookingPeriod, cursor?: string) {
  return callRoute(eventEditorRoutes.list, {params: {clubId}, query: {period, cursor}});
}

export function saveEvent(params: EventKey, body: EventInput) {
  return callRoute(eventEditorRoutes.save, {params, body});
}

export function cancelEvent(params: EventKey) {
  return callRoute(eventEditorRoutes.cancel, {params});
}

export function fetchEventBookings(eventId: string, filter: 'all' | 'confirmed', cursor?: string) {
  return callRoute(bookingRoutes.listByEvent, {params: {eventId}, query: {filter, cursor}});
}

export function revokeBooking(bookingId: string) {
  return callRoute(bookingRoutes.revoke, {params: {bookingId}});
}

export function assignSeat(params: SeatKey, body: SeatInput) {
  return callRoute(bookingRoutes.assignSeat, {params, body});
}

export function clearSeat(params: SeatKey) {
  return callRoute(bookingRoutes.clearSeat, {params});
}

export function drawSeats(eventId: string, dayIndex: number, body: SeatDraw) {
  return callRoute(bookingRoutes.drawSeats, {params: {eventId, dayIndex}, body});
}
