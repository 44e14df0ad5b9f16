import {eventEditorRoutes, tournamentRoutes, walletRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {createDays, publishEvent} from '../../../test/support/bookingScenarios';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';
import {DAY_MS, HOUR_MS} from '../clock';

const SIT_AND_GO = {mode: 'online', type: 'sitgo', buyIn: 100, seatsTotal: 2, days: []};

async function registerEntrant(server, {club, params}) {
  const entrant = await server.createMember(club, {chips: 500});
  await entrant.call(tournamentRoutes.register, {params, body: {buyIn: 100}});
  return entrant;
}

test('a time without an offset is read in club time', async ({server}) => {
  const date = new Date(server.clock.now() + 5 * DAY_MS).toISOString().slice(0, 10);
  const days = [{label: 'Day 1', startAt: `${date}T20:00`}];
  const {getEvent} = await publishEvent(server, {days}, {timeZone: 'Asia/Kathmandu'});
  expect(await getEvent()).toMatchObject({startAt: `${date}T14:15:00.000Z`, utcOffsetMinutes: 345});
});

test('a retried publication lists one event', async ({server}) => {
  const {manager, params, saveEvent} = await publishEvent(server);
  await saveEvent();
  const {items} = await manager.call(eventEditorRoutes.list, {params, query: {period: 'upcoming'}});
  expect(items).toHaveLength(1);
});

test('a retried change notifies those booked once', async ({server}) => {
  const {createPaidBooking, saveEvent} = await publishEvent(server);
  const {player} = await createPaidBooking();
  const days = createDays(server, ['Day 1', 'Final Table']);
  await saveEvent({days});
  await saveEvent({days});
  expect(await fetchNotificationPayloads(player, 'event_changed')).toHaveLength(1);
});

test.for([
  [{seatsTotal: 2}, 'seatsTotal', 'seats_below_taken'],
  [{buyIn: 3000}, 'buyIn', 'buy_in_locked'],
  [{days: [{label: 'Day 1', startAt: '2020-01-01T20:00'}]}, 'days.0.startAt', 'start_in_past'],
  [{days: [{label: 'Day 1', startAt: '9999-01-01T20:00'}]}, 'days.0.startAt', 'start_too_far'],
])('the edit %j of a booked event is refused', async ([changes, path, message], {server}) => {
  const {createPendingBooking, saveEvent} = await publishEvent(server);
  await Promise.all([createPendingBooking(), createPendingBooking(), createPendingBooking()]);
  await expect(saveEvent(changes)).rejects.toMatchObject({issues: [{path, message}]});
});

test('days must be in order', async ({server}) => {
  const days = createDays(server, ['Final Table', 'Day 1']).reverse();
  await expect(publishEvent(server, {days})).rejects.toMatchObject({
    issues: [{path: 'days.1.startAt', message: 'start_before_previous_day'}],
  });
});

test('a day with seated players cannot be removed', async ({server}) => {
  const days = createDays(server, ['Day 1', 'Final Table']);
  const {createPaidBooking, assignSeat, saveEvent} = await publishEvent(server, {days});
  await assignSeat((await createPaidBooking()).bookingId, {}, 1);
  await expect(saveEvent({days: days.slice(0, 1)})).rejects.toMatchObject({code: 'day_has_seats'});
});

test("Dealer's Choice is live only", async ({server}) => {
  await expect(
    publishEvent(server, {mode: 'online', game: 'dealers_choice'}),
  ).rejects.toMatchObject({
    issues: [{path: 'game'}],
  });
});

test('several days are live only', async ({server}) => {
  const days = createDays(server, ['Day 1', 'Final Table']);
  await expect(publishEvent(server, {mode: 'online', days})).rejects.toMatchObject({
    issues: [{path: 'days'}],
  });
});

test('a live event runs from its first day until 12 hours into its last', async ({server}) => {
  const days = createDays(server, ['Day 1', 'Final Table']);
  const {getEvent} = await publishEvent(server, {days});
  const statuses = [];
  for (const durationMs of [DAY_MS - 1, 1, DAY_MS + 12 * HOUR_MS - 1, 1]) {
    await server.advanceClock(durationMs);
    statuses.push((await getEvent()).status);
  }
  expect(statuses).toEqual(['registering', 'running', 'running', 'finished']);
});

test('postponing a running live event reopens its bookings', async ({server}) => {
  const {saveEvent, getEvent} = await publishEvent(server);
  await server.advanceClock(DAY_MS);
  await saveEvent({days: createDays(server)});
  expect((await getEvent()).status).toBe('registering');
});

test('a cancelled event cannot be edited', async ({server}) => {
  const {manager, params, saveEvent} = await publishEvent(server);
  await manager.call(eventEditorRoutes.cancel, {params});
  await expect(saveEvent()).rejects.toMatchObject({code: 'event_ended'});
});

test('a change to an online event notifies its entrants', async ({server}) => {
  const scenario = await publishEvent(server, SIT_AND_GO);
  const entrant = await registerEntrant(server, scenario);
  await scenario.saveEvent({blindMinutes: 5});
  expect(await fetchNotificationPayloads(entrant, 'event_changed')).toHaveLength(1);
});

test('an online event in play cannot be edited', async ({server}) => {
  const scenario = await publishEvent(server, SIT_AND_GO);
  await registerEntrant(server, scenario);
  await registerEntrant(server, scenario);
  await expect(scenario.saveEvent({blindMinutes: 5})).rejects.toMatchObject({
    code: 'event_started',
  });
});

test('cancelling an online event refunds its buy-ins', async ({server}) => {
  const scenario = await publishEvent(server, SIT_AND_GO);
  const entrant = await registerEntrant(server, scenario);
  await scenario.manager.call(eventEditorRoutes.cancel, {params: scenario.params});
  expect(await entrant.call(walletRoutes.list)).toMatchObject([{balance: 500}]);
});

test.for([eventEditorRoutes.save, eventEditorRoutes.cancel])(
  "$method $path does not reach another club's event",
  async (route, {server}) => {
    const {eventId, getEvent} = await publishEvent(server);
    const body = route.body && {...(await getEvent()), days: createDays(server)};
    const {id: clubId, manager} = await server.createClub();
    await expect(manager.call(route, {params: {clubId, eventId}, body})).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);
