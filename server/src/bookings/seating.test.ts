import {bookingRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {createDays, publishEvent} from '../../../test/support/bookingScenarios';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';

async function createTwoPaidBookings(server) {
  const scenario = await publishEvent(server, {days: createDays(server, ['Day 1', 'Final Table'])});
  const first = await scenario.createPaidBooking();
  const second = await scenario.createPaidBooking();
  return {...scenario, first, second};
}

test('two simultaneous assignments of one seat give it once', async ({server}) => {
  const {first, second, assignSeat} = await createTwoPaidBookings(server);
  const results = await Promise.allSettled([
    assignSeat(first.bookingId),
    assignSeat(second.bookingId),
  ]);
  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    {reason: {issues: [{path: 'seatNumber', message: 'seat_occupied'}]}},
  ]);
});

test('each day has its own seats', async ({server}) => {
  const {first, second, assignSeat} = await createTwoPaidBookings(server);
  await assignSeat(first.bookingId, {seatNumber: 1});
  await assignSeat(second.bookingId, {seatNumber: 2});
  await assignSeat(second.bookingId, {seatNumber: 1, stack: 85_000}, 1);
  expect((await second.getBooking()).seats).toEqual([
    {dayIndex: 0, tableNumber: 3, seatNumber: 2, stack: 20_000},
    {dayIndex: 1, tableNumber: 3, seatNumber: 1, stack: 85_000},
  ]);
});

test('a retried assignment notifies the player once', async ({server}) => {
  const {first, assignSeat} = await createTwoPaidBookings(server);
  await assignSeat(first.bookingId);
  await assignSeat(first.bookingId);
  const values = {
    eventName: 'Friday Deepstack',
    dayIndex: 0,
    dayCount: 2,
    tableNumber: 3,
    seatNumber: 7,
  };
  expect(await fetchNotificationPayloads(first.player, 'live_seat_assigned')).toMatchObject([
    {values},
  ]);
});

test('a pending booking cannot be seated', async ({server}) => {
  const {createPendingBooking, assignSeat} = await publishEvent(server);
  const {bookingId} = await createPendingBooking();
  await expect(assignSeat(bookingId)).rejects.toMatchObject({code: 'booking_unpaid'});
});

test('a day that the event lacks is not found', async ({server}) => {
  const {first, assignSeat} = await createTwoPaidBookings(server);
  await expect(assignSeat(first.bookingId, {}, 2)).rejects.toMatchObject({code: 'not_found'});
});

test.for([
  ['revoke', 'cancelled'],
  ['clearSeat', 'paid'],
])('%s frees the seat for another player', async ([routeName, status], {server}) => {
  const {manager, first, second, assignSeat} = await createTwoPaidBookings(server);
  await assignSeat(first.bookingId);
  await manager.call(bookingRoutes[routeName], {params: {bookingId: first.bookingId, dayIndex: 0}});
  await assignSeat(second.bookingId);
  expect(await first.getBooking()).toMatchObject({status, seats: []});
});

test('a repeated draw seats only the paid players without a seat, once', async ({server}) => {
  const {manager, eventId, first, second, ...scenario} = await createTwoPaidBookings(server);
  await scenario.createPendingBooking();
  await scenario.assignSeat(first.bookingId, {tableNumber: 1, seatNumber: 1});
  const drawSeats = () =>
    manager.call(bookingRoutes.drawSeats, {
      params: {eventId, dayIndex: 0},
      body: {seatsPerTable: 2, stack: 15_000},
    });
  const results = await Promise.all([drawSeats(), drawSeats()]);
  expect(results.map(result => result.seatedCount).sort()).toEqual([0, 1]);
  expect((await second.getBooking()).seats).toEqual([
    {dayIndex: 0, tableNumber: 1, seatNumber: 2, stack: 15_000},
  ]);
});
