import type {BookingStatus, BookingSummary, SeatAssignment} from '@feltside/contract';
import i18next from 'i18next';
import {formatChips} from './chips';

/** A booking's status, refined by its payment. A free event's booking is `confirmed`. */
export type BookingState = BookingStatus | 'confirmed' | 'refund_due' | 'refunded';

export function getBookingState({
  status,
  payment,
}: Pick<BookingSummary, 'status' | 'payment'>): BookingState {
  if (payment?.status === 'refund_due' || payment?.status === 'refunded') {
    return payment.status;
  }
  return status === 'paid' && payment === null ? 'confirmed' : status;
}

export function findSeat(
  {seats}: Pick<BookingSummary, 'seats'>,
  dayIndex: number,
): SeatAssignment | undefined {
  return seats.find(seat => seat.dayIndex === dayIndex);
}

export function formatSeat({tableNumber, seatNumber, stack}: SeatAssignment): string {
  return i18next.t('seat.summary', {
    ns: 'bookings',
    tableNumber,
    seatNumber,
    stack: formatChips(stack),
  });
}
