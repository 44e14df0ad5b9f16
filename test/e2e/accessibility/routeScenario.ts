import {bookingRoutes, buildPath, tableRoutes, walletRoutes} from '@feltside/contract';
import {LINK_CONFIG} from '../../../src/navigation/linking';
import {createDays, publishEvent} from '../../support/bookingScenarios';
import {createInvite, createTableInvite} from '../../support/inviteScenarios';
import {connectMember} from '../../support/tableScenarios';
import type {TestServer} from '../../support/testServer';

/** Plays one hand at a new table and closes it, so that `user` holds no seat afterwards. */
async function playSession(server: TestServer, club, user) {
  const {id: tableId} = await server.createTable(club);
  const player = await server.connectPlayer(user);
  const opponent = await connectMember(server, club, {displayName: 'Ben'});
  await player.sit(tableId, 400);
  await opponent.player.sit(tableId, 400);
  await server.advanceTableUntil(tableId, table => table.hand);
  await player.play(tableId, 'fold');
  await user.call(tableRoutes.close, {params: {tableId}});
  await server.advanceTableUntil(tableId, table => table.status === 'closed');
  const {items} = await user.call(walletRoutes.listEntries, {params: {clubId: club.id}, query: {}});
  return items.find(entry => entry.kind === 'buyin').sessionId;
}

/** A manager who also plays, and a path with content for each route in the link table. */
export async function createRouteScenario(server: TestServer) {
  const days = createDays(server, ['Day 1', 'Final Table']);
  const {club, eventId, createPaidBooking} = await publishEvent(server, {days});
  const user = await server.createMember(club, {role: 'manager', chips: 5000});
  const {player} = await createPaidBooking({displayName: 'Ana'});
  const {id: bookingId} = await user.call(bookingRoutes.reserve, {params: {eventId}});
  const {payment} = await user.call(bookingRoutes.startPayment, {params: {bookingId}});
  const {invite} = await createTableInvite(server, {name: 'The Back Room', isPrivate: true});
  await createInvite(user, 'club', club);
  const params = {
    clubId: club.id,
    eventId,
    bookingId,
    paymentId: payment.id,
    userId: player.id,
    code: invite.code,
    tableId: (await server.createTable(club)).id,
    sessionId: await playSession(server, club, user),
  };

  const {Tabs, SignIn, CreateProfile, ...stackPatterns} = LINK_CONFIG.screens;
  const patterns = Object.values({...Tabs.screens, ...stackPatterns});
  return {user, paths: patterns.map(pattern => buildPath(pattern, params))};
}
