import {bookingRoutes, PAGE_SIZE} from '@feltside/contract';
import {expect} from 'vitest';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';
import {DAY_MS, getDate, MINUTE_MS} from '../clock';

test('fifty players racing for the last seat get one booking', async ({server}) => {
  const {params, createPaidBooking, getEvent} = await publishEvent(server, {seatsTotal: 2});
  await createPaidBooking();
  const players = await Promise.all(Array.from({length: 50}, () => server.createUser()));
  const results = await Promise.allSettled(
    players.map(player => player.call(bookingRoutes.reserve, {params})),
  );
  const outcomes = results.map(result => result.value?.status ?? result.reason.code);
  expect(outcomes.sort()).toEqual(['pending', ...Array(49).fill('sold_out')]);
  expect((await getEvent()).seatsTaken).toBe(2);
});

test('a retried reservation takes one seat', async ({server}) => {
  const {params, getEvent} = await publishEvent(server);
  const player = await server.createUser();
  const reserveSeat = () => player.call(bookingRoutes.reserve, {params});
  const [first, second] = await Promise.all([reserveSeat(), reserveSeat()]);
  expect(second.id).toBe(first.id);
  expect((await getEvent()).seatsTaken).toBe(1);
});

test('an unpaid booking expires after exactly 15 minutes and frees its seat', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server);
  const {player, getBooking} = await createPendingBooking();
  await server.advanceClock(15 * MINUTE_MS - 1);
  expect(await getBooking()).toMatchObject({status: 'pending', event: {seatsTaken: 1}});
  await server.advanceClock(1);
  expect(await getBooking()).toMatchObject({status: 'expired', event: {seatsTaken: 0}});
  expect(await fetchNotificationPayloads(player, 'booking_expired')).toHaveLength(1);
});

test('a booking that fell due during a restart expires', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server);
  const {getBooking} = await createPendingBooking();
  await server.restart({downtimeMs: 20 * MINUTE_MS});
  await server.advanceClock(0);
  expect(await getBooking()).toMatchObject({status: 'expired', event: {seatsTaken: 0}});
});

test('a paid booking does not expire', async ({server}) => {
  const {createPaidBooking} = await publishEvent(server);
  const {getBooking} = await createPaidBooking();
  await server.advanceClock(20 * MINUTE_MS);
  expect((await getBooking()).status).toBe('paid');
});

test('a booking of a free event needs no payment', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server, {buyIn: 0});
  const {getBooking} = await createPendingBooking();
  expect(await getBooking()).toMatchObject({status: 'paid', payment: null});
});

test('a retried cancellation frees one seat', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server);
  await createPendingBooking();
  const {player, bookingId, getBooking} = await createPendingBooking();
  const cancelBooking = () => player.call(bookingRoutes.cancel, {params: {bookingId}});
  await Promise.all([cancelBooking(), cancelBooking()]);
  expect(await getBooking()).toMatchObject({status: 'cancelled', event: {seatsTaken: 1}});
});

test('a player cannot cancel a paid booking', async ({server}) => {
  const {player, bookingId} = await (await publishEvent(server)).createPaidBooking();
  await expect(player.call(bookingRoutes.cancel, {params: {bookingId}})).rejects.toMatchObject({
    code: 'booking_paid',
  });
});

test.for(['get', 'startPayment', 'cancel'])(
  "%s reports another user's booking as not found",
  async (routeName, {server}) => {
    const {bookingId} = await (await publishEvent(server)).createPendingBooking();
    const otherUser = await server.createUser();
    await expect(
      otherUser.call(bookingRoutes[routeName], {params: {bookingId}}),
    ).rejects.toMatchObject({code: 'not_found'});
  },
);

test('a non-member cannot reserve at a private club', async ({server}) => {
  const {params} = await publishEvent(server, {}, {isPrivate: true});
  const user = await server.createUser();
  await expect(user.call(bookingRoutes.reserve, {params})).rejects.toMatchObject({
    code: 'membership_required',
  });
});

test('an online event takes no bookings', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server, {mode: 'online'});
  await expect(createPendingBooking()).rejects.toMatchObject({code: 'booking_closed'});
});

test('a running tournament takes no bookings', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server);
  await server.advanceClock(DAY_MS);
  await expect(createPendingBooking()).rejects.toMatchObject({code: 'booking_closed'});
});

test('a running live cash table takes bookings', async ({server}) => {
  const {createPendingBooking} = await publishEvent(server, {type: 'cash', blindMinutes: null});
  await server.advanceClock(DAY_MS);
  const {getBooking} = await createPendingBooking();
  expect(await getBooking()).toMatchObject({status: 'pending', event: {status: 'running'}});
});

test('a booking moves from upcoming to past when its event finishes', async ({server}) => {
  const {player, bookingId} = await (await publishEvent(server)).createPaidBooking();
  const listIds = async period =>
    (await player.call(bookingRoutes.list, {query: {period}})).items.map(booking => booking.id);
  expect([await listIds('upcoming'), await listIds('past')]).toEqual([[bookingId], []]);
  await server.advanceClock(2 * DAY_MS);
  expect([await listIds('upcoming'), await listIds('past')]).toEqual([[], [bookingId]]);
});

test("the pages of an event's bookings hold each booking once", async ({server}) => {
  const {manager, params, createPendingBooking} = await publishEvent(server);
  const created = await Promise.all(
    Array.from({length: PAGE_SIZE + 2}, () => createPendingBooking()),
  );
  const fetchPage = cursor => manager.call(bookingRoutes.listByEvent, {params, query: {cursor}});
  const firstPage = await fetchPage(undefined);
  const secondPage = await fetchPage(firstPage.nextCursor);
  expect([...firstPage.items, ...secondPage.items].map(booking => booking.id).sort()).toEqual(
    created.map(booking => booking.bookingId).sort(),
  );
});

test("postponing an event moves its booking down the player's list", async ({server}) => {
  const {club, eventId, saveEvent, createPaidBooking} = await publishEvent(server);
  const {player} = await createPaidBooking();
  const otherEvent = await server.createEvent(club, {startAt: getDate(server.clock, 2 * DAY_MS)});
  await player.call(bookingRoutes.reserve, {params: {eventId: otherEvent.id}});
  await saveEvent({days: [{label: 'Day 1', startAt: getDate(server.clock, 3 * DAY_MS)}]});
  const {items} = await player.call(bookingRoutes.list, {query: {period: 'upcoming'}});
  expect(items.map(booking => booking.event.id)).toEqual([otherEvent.id, eventId]);
});
