import * as z from 'zod';
import {eventDaySchema, eventParamsSchema, eventSummarySchema, type EventSummary} from './events';
import {chipAmountSchema} from './fields/chips';
import {idSchema} from './fields/id';
import {createPageSchema, pageQuerySchema} from './paging';
import {paymentSchema} from './payments';
import {defineRoute} from './route';
import {userReferenceSchema} from './userReference';
import {withMessage} from './validation';

export const BOOKING_HOLD_MINUTES = 15;
export const MAX_EVENT_DAYS = 10;
export const MAX_LIVE_TABLE_SEATS = 10;
const MAX_LIVE_TABLE_NUMBER = 9999;

export const BOOKING_STATUSES = ['pending', 'paid', 'seated', 'cancelled', 'expired'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A booking in one of these statuses counts towards its event's `seatsTaken`. */
export const ACTIVE_BOOKING_STATUSES: BookingStatus[] = ['pending', 'paid', 'seated'];
export const CONFIRMED_BOOKING_STATUSES: BookingStatus[] = ['paid', 'seated'];

export const BOOKING_PERIODS = ['upcoming', 'past'] as const;
export type BookingPeriod = (typeof BOOKING_PERIODS)[number];

export function hasEventEnded({status}: Pick<EventSummary, 'status'>): boolean {
  return status === 'finished' || status === 'cancelled';
}

/** A live tournament takes bookings until it starts, and a live cash table until it ends. */
export function acceptsBookings(event: Pick<EventSummary, 'mode' | 'type' | 'status'>): boolean {
  const isRunningTournament = event.status === 'running' && event.type !== 'cash';
  return event.mode === 'live' && !hasEventEnded(event) && !isRunningTournament;
}

export const seatInputSchema = z.object({
  tableNumber: chipAmountSchema.max(MAX_LIVE_TABLE_NUMBER, withMessage('amount_too_large')),
  seatNumber: z
    .int(withMessage('seat_number_out_of_range'))
    .min(1, withMessage('seat_number_out_of_range'))
    .max(MAX_LIVE_TABLE_SEATS, withMessage('seat_number_out_of_range')),
  stack: chipAmountSchema,
});
export type SeatInput = z.infer<typeof seatInputSchema>;

export const seatDrawSchema = z.object({
  seatsPerTable: z.int().min(2).max(MAX_LIVE_TABLE_SEATS),
  stack: chipAmountSchema,
});
export type SeatDraw = z.infer<typeof seatDrawSchema>;

const seatAssignmentSchema = z.object({
  /** 0 for a single-day event. */
  dayIndex: z.number(),
  tableNumber: z.number(),
  seatNumber: z.number(),
  stack: z.number(),
});
export type SeatAssignment = z.infer<typeof seatAssignmentSchema>;

const bookingSummarySchema = z.object({
  id: z.uuid(),
  status: z.enum(BOOKING_STATUSES),
  event: eventSummarySchema,
  /** Null until the player opens the checkout, and for a free event. */
  payment: paymentSchema.nullable(),
  seats: z.array(seatAssignmentSchema),
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

const bookingSchema = bookingSummarySchema.extend({
  /** Empty for a single-day event. */
  days: z.array(eventDaySchema),
  /** Applies while the booking is pending. */
  expiresAt: z.iso.datetime(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** Once money has been paid, only the club can cancel. */
export function canPlayerCancel({
  status,
  payment,
  event,
}: Pick<Booking, 'status' | 'payment'> & {event: Pick<EventSummary, 'status'>}): boolean {
  const isFreeSeat = CONFIRMED_BOOKING_STATUSES.includes(status) && payment === null;
  return status === 'pending' || (isFreeSeat && !hasEventEnded(event));
}

const eventBookingSchema = bookingSummarySchema
  .omit({event: true})
  .extend({player: userReferenceSchema, createdAt: z.iso.datetime()});
export type EventBooking = z.infer<typeof eventBookingSchema>;

const bookingParamsSchema = z.object({bookingId: idSchema});
const dayIndexSchema = z.coerce.number<number>().int().min(0).lt(MAX_EVENT_DAYS);
const seatParamsSchema = bookingParamsSchema.extend({dayIndex: dayIndexSchema});

export const bookingRoutes = {
  reserve: defineRoute({
    method: 'PUT',
    path: '/api/events/:eventId/booking',
    summary: "Reserve a seat at a live event, or return the user's active booking of it",
    access: 'player',
    params: eventParamsSchema,
    response: bookingSchema,
  }),
  findByEvent: defineRoute({
    method: 'GET',
    path: '/api/events/:eventId/booking',
    summary: "Get the user's active booking of an event",
    access: 'player',
    params: eventParamsSchema,
    response: z.object({booking: bookingSummarySchema.nullable()}),
  }),
  list: defineRoute({
    method: 'GET',
    path: '/api/bookings',
    summary: "List the user's bookings: upcoming ones soonest first, past ones latest first",
    access: 'player',
    query: pageQuerySchema.extend({period: z.enum(BOOKING_PERIODS)}),
    response: createPageSchema(bookingSummarySchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/api/bookings/:bookingId',
    summary: "Get one of the user's bookings",
    access: 'player',
    params: bookingParamsSchema,
    response: bookingSchema,
  }),
  startPayment: defineRoute({
    method: 'PUT',
    path: '/api/bookings/:bookingId/payment',
    summary: 'Open the checkout of a pending booking, or reopen it after a rejection',
    access: 'player',
    params: bookingParamsSchema,
    response: bookingSchema,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/api/bookings/:bookingId/cancel',
    summary: "Cancel one of the user's bookings that is pending or free",
    access: 'player',
    params: bookingParamsSchema,
  }),
  listByEvent: defineRoute({
    method: 'GET',
    path: '/api/events/:eventId/bookings',
    summary: "List an event's bookings, oldest first (managers)",
    access: 'player',
    params: eventParamsSchema,
    query: pageQuerySchema.extend({filter: z.enum(['all', 'confirmed']).default('all')}),
    response: createPageSchema(eventBookingSchema),
  }),
  revoke: defineRoute({
    method: 'POST',
    path: '/api/bookings/:bookingId/revoke',
    summary: 'Cancel a booking and list its payment as a refund due (managers)',
    access: 'player',
    params: bookingParamsSchema,
  }),
  assignSeat: defineRoute({
    method: 'PUT',
    path: '/api/bookings/:bookingId/seats/:dayIndex',
    summary: "Set a paid booking's table, seat and stack for one day (managers)",
    access: 'player',
    params: seatParamsSchema,
    body: seatInputSchema,
  }),
  clearSeat: defineRoute({
    method: 'DELETE',
    path: '/api/bookings/:bookingId/seats/:dayIndex',
    summary: "Free a booking's seat for one day (managers)",
    access: 'player',
    params: seatParamsSchema,
  }),
  drawSeats: defineRoute({
    method: 'POST',
    path: '/api/events/:eventId/days/:dayIndex/draw',
    summary: 'Draw a random seat for each paid booking without one that day (managers)',
    access: 'player',
    params: eventParamsSchema.extend({dayIndex: dayIndexSchema}),
    body: seatDrawSchema,
    response: z.object({seatedCount: z.number()}),
  }),
};
