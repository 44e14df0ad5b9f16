import {randomUUID} from 'node:crypto';
import {
  bookingRoutes,
  clubLedgerRoutes,
  clubProfileRoutes,
  eventEditorRoutes,
  memberRoutes,
  paymentRoutes,
} from '@feltside/contract';
import {expect} from 'vitest';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {test} from '../../../test/support/serverTest';

const MANAGER_ROUTES = [
  bookingRoutes,
  clubLedgerRoutes,
  clubProfileRoutes,
  eventEditorRoutes,
  memberRoutes,
  paymentRoutes,
]
  .flatMap(routes => Object.values(routes))
  .filter(route => route.summary.endsWith('(managers)'));

/** One request that passes the validation of every manager route, as each ignores unknown keys. */
async function createValidRequest(server) {
  const {manager, params, createPaidBooking, getEvent} = await publishEvent(server);
  const {player, bookingId, payment} = await createPaidBooking();
  const {profile} = await manager.call(clubProfileRoutes.get, {params});
  const event = await getEvent();
  const seating = {tableNumber: 1, seatNumber: 1, stack: 100, seatsPerTable: 9};
  const adjustment = {kind: 'credit', amount: 100, note: 'Gift', requestId: randomUUID()};
  const days = [{label: 'Day 1', startAt: event.startAt}];
  return {
    player,
    params: {...params, bookingId, paymentId: payment.id, userId: player.id, dayIndex: 0},
    query: {period: 'upcoming'},
    body: {
      ...profile,
      ...event,
      ...seating,
      ...adjustment,
      days,
      role: 'manager',
      decision: 'approved',
    },
  };
}

test.for(MANAGER_ROUTES)(
  "$method $path refuses a player and another club's manager",
  async (route, {server}) => {
    const {player, params, query, body} = await createValidRequest(server);
    const otherClub = await server.createClub();
    for (const user of [player, otherClub.manager]) {
      await expect(
        user.call(route, {params, query, body: route.body && body}),
      ).rejects.toMatchObject({
        code: 'manager_required',
      });
    }
  },
);

test.for([eventEditorRoutes.save, eventEditorRoutes.cancel])(
  "$method $path does not reach another club's event",
  async (route, {server}) => {
    const {params, body} = await createValidRequest(server);
    const {id: clubId, manager} = await server.createClub();
    await expect(
      manager.call(route, {params: {...params, clubId}, body: route.body && body}),
    ).rejects.toMatchObject({code: 'not_found'});
  },
);
