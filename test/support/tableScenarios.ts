import {walletRoutes} from '@feltside/contract';
import type {TestServer} from './testServer';

export const ACES_BEAT_KINGS = {holeCards: ['Ah Ad', 'Kh Kd'], board: '2c 7d 9h Js 3s'};

/** A new member with a connected `player`. */
export async function connectMember(server: TestServer, club, options = {}) {
  const user = await server.createMember(club, {chips: 1000, ...options});
  return {...user, player: await server.connectPlayer(user)};
}

/** Returns the balance of the user's only wallet. */
export async function fetchBalance(user) {
  const [wallet] = await user.call(walletRoutes.list);
  return wallet.balance;
}

/**
 * Deals the first hand of a 5/10 Hold'em table. Ana has aces on the button and acts first; Ben has
 * kings. Both wallets held `chips` before the buy-ins.
 */
export async function startHeadsUpHand(
  server: TestServer,
  {buyIns = [400, 400], chips = 1000, tableValues = {}} = {},
) {
  const club = await server.createClub();
  const {id: tableId} = await server.createTable(club, tableValues);
  const ana = await connectMember(server, club, {displayName: 'Ana', chips});
  const ben = await connectMember(server, club, {displayName: 'Ben', chips});
  server.queueDeal(tableId, ACES_BEAT_KINGS);
  await ana.player.sit(tableId, buyIns[0]);
  await ben.player.sit(tableId, buyIns[1]);
  await server.advanceTableUntil(tableId, table => table.hand);
  return {club, tableId, ana, ben};
}
