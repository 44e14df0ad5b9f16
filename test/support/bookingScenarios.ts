import {randomUUID} from 'node:crypto';
import {
  bookingRoutes,
  eventEditorRoutes,
  eventRoutes,
  paymentRoutes,
  requestRoutes,
} from '@feltside/contract';
import {DAY_MS} from '../../server/src/clock';
import type {TestServer} from './testServer';

/** Consecutive days, the first of which starts in 24 hours. */
export function createDays(server: TestServer, labels = ['Day 1']) {
  return labels.map((label, dayIndex) => ({
    label,
    startAt: new Date(server.clock.now() + (dayIndex + 1) * DAY_MS).toISOString(),
  }));
}

/** A new club with one event, published through the API: a live tournament for 25.50 euros. */
export async function publishEvent(server: TestServer, values = {}, clubValues = {}) {
  const club = await server.createClub({currency: 'EUR', ...clubValues});
  const {manager} = club;
  const eventId = randomUUID();
  const params = {clubId: club.id, eventId};
  const input = {
    name: 'Friday Deepstack',
    type: 'tournament',
    mode: 'live',
    game: 'holdem',
    buyIn: 2550,
    seatsTotal: 40,
    startingStack: 20_000,
    blindMinutes: 20,
    days: createDays(server),
    ...values,
  };

  const saveEvent = (changes = {}) =>
    manager.call(eventEditorRoutes.save, {params, body: {...input, ...changes}});

  const resolvePayment = (paymentId, decision, user = manager) =>
    user.call(paymentRoutes.resolve, {params: {paymentId}, body: {decision}});

  async function createPendingBooking(profile = {}) {
    const player = await server.createMember(club, profile);
    const {id: bookingId} = await player.call(bookingRoutes.reserve, {params});
    return {
      player,
      bookingId,
      getBooking: () => player.call(bookingRoutes.get, {params: {bookingId}}),
      startPayment: () => player.call(bookingRoutes.startPayment, {params: {bookingId}}),
    };
  }

  async function createOpenPayment(profile = {}) {
    const booking = await createPendingBooking(profile);
    const {payment} = await booking.startPayment();
    return {...booking, payment};
  }

  async function createPaidBooking(profile = {}) {
    const booking = await createOpenPayment(profile);
    await resolvePayment(booking.payment.id, 'approved');
    return booking;
  }

  await saveEvent();
  return {
    club,
    manager,
    eventId,
    params,
    saveEvent,
    resolvePayment,
    createPendingBooking,
    createOpenPayment,
    createPaidBooking,
    getEvent: () => manager.call(eventRoutes.get, {params}),
    getInbox: async () => (await manager.call(requestRoutes.getInbox, {params})).sections,
    assignSeat: (bookingId, seat = {}, dayIndex = 0) =>
      manager.call(bookingRoutes.assignSeat, {
        params: {bookingId, dayIndex},
        body: {tableNumber: 3, seatNumber: 7, stack: 20_000, ...seat},
      }),
  };
}
