import {randomUUID} from 'node:crypto';
import {bookingRoutes, inviteRoutes, reviewRoutes, walletRoutes} from '@feltside/contract';
import {publishEvent} from '../../support/bookingScenarios';
import {connectMember} from '../../support/tableScenarios';
import type {TestServer} from '../../support/testServer';
import {registerUser} from '../../support/tournamentScenarios';

/** A club with one resource of every kind. Those that belong to a user belong to `owner`. */
export async function createAccessScenario(server: TestServer, {isPrivate}: {isPrivate: boolean}) {
  const gameName = randomUUID();
  const liveEvent = await publishEvent(server, {name: gameName}, {isPrivate});
  const {club, manager, params} = liveEvent;
  const table = await server.createTable(club, {name: gameName});
  const tournament = await server.createEvent(club, {name: gameName, mode: 'online', buyIn: 100});

  const owner = await connectMember(server, club);
  await owner.player.sit(table.id, 400);
  const {me} = await owner.player.waitForView(table.id, view => view.me);
  await registerUser(owner, tournament);
  const {id: bookingId} = await owner.call(bookingRoutes.reserve, {params});
  const {payment} = await owner.call(bookingRoutes.startPayment, {params: {bookingId}});
  await liveEvent.resolvePayment(payment.id, 'approved');
  const chipRequest = await owner.call(walletRoutes.requestChips, {params, body: {amount: 500}});
  const invite = await owner.call(inviteRoutes.create, {body: {type: 'table', id: table.id}});
  await owner.call(reviewRoutes.save, {params, body: {stars: 5, text: 'Friendly dealers'}});
  const reviews = await owner.call(reviewRoutes.list, {params, query: {}});

  return {
    server,
    /** The name of the club's table and of its events. */
    gameName,
    /** In order of privilege, so that a caller who can remove a resource comes last. */
    callers: {
      stranger: {token: 'unknown', call: server.call},
      nonMember: await server.createUser(),
      pendingMember: await server.createMember(club, {status: 'requested'}),
      removedMember: await server.createMember(club, {
        status: 'removed',
        role: 'manager',
        chips: 1000,
      }),
      otherManager: (await server.createClub()).manager,
      member: await server.createMember(club, {chips: 1000}),
      owner,
      manager,
    },
    /** A value for every path parameter of the contract. */
    params: {
      ...params,
      bookingId,
      chipRequestId: chipRequest.id,
      code: invite.code,
      dayIndex: 0,
      paymentId: payment.id,
      reviewId: reviews.items[0].id,
      sessionId: me.sessionId,
      tableId: table.id,
      userId: owner.id,
    },
    tournamentId: tournament.id,
  };
}
