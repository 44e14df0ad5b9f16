import {connectMember} from './tableScenarios';
import type {TestServer} from './testServer';

export const EIGHT_TABLES = [
  {name: 'Main Game', game: 'holdem'},
  {name: 'Omaha Night', game: 'omaha4'},
  {name: 'Five Card', game: 'omaha5'},
  {name: 'Six Card', game: 'omaha6'},
  {name: 'Full Ring', game: 'holdem', maxSeats: 9},
  {name: 'Omaha Ring', game: 'omaha4', maxSeats: 9},
  {name: 'Big Game', game: 'holdem'},
  {name: 'Late Night', game: 'holdem'},
];
export const TWO_TABLES = EIGHT_TABLES.slice(0, 2);
export const THREE_TABLES = EIGHT_TABLES.slice(0, 3);

/**
 * Seats Ana and Ben with 400 chips at each of `tables`, and deals the first hands, in which Ben acts
 * first. A table takes its settings and an optional stacked `deal`, with Ben's cards before Ana's.
 */
export async function startTables(server: TestServer, tables: object[]) {
  const club = await server.createClub();
  const ana = await connectMember(server, club, {displayName: 'Ana', chips: 10_000});
  const ben = await connectMember(server, club, {displayName: 'Ben', chips: 10_000});
  const tableIds: string[] = [];
  for (const {deal, ...settings} of tables) {
    const {id} = await server.createTable(club, {turnSeconds: 90, ...settings});
    if (deal) {
      server.queueDeal(id, deal);
    }
    await ben.player.sit(id, 400);
    await ana.player.sit(id, 400);
    tableIds.push(id);
  }
  for (const tableId of tableIds) {
    await server.advanceTableUntil(tableId, table => table.hand);
  }
  return {club, ana, ben, tableIds};
}
