import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {connectMember} from '../../../test/support/tableScenarios';
import {runTransaction} from '../context';
import {applyTableCommands} from './commands';
import {tables} from './schema';
import {insertTables, lockTables} from './tableStore';

const SETTINGS = {
  mode: 'tournament',
  game: 'holdem',
  smallBlind: 5,
  bigBlind: 10,
  ante: 0,
  maxSeats: 6,
  turnSeconds: 20,
};

/** Seats one entrant at the first of two tables. */
async function setUpEntrant(server, memberOptions = {}) {
  const club = await server.createClub();
  const event = await server.createEvent(club, {mode: 'online'});
  const entrant = await connectMember(server, club, memberOptions);
  const tableIds = [randomUUID(), randomUUID()].sort();
  await insertTables(
    server.context,
    tableIds.map(id => ({
      id,
      clubId: club.id,
      eventId: event.id,
      name: event.name,
      settings: SETTINGS,
    })),
  );

  const changeTables = operation =>
    runTransaction(server.context, async transaction =>
      operation(transaction, await lockTables(transaction, eq(tables.eventId, event.id))),
    );
  const seatEntrant = (transaction, table) =>
    applyTableCommands(transaction, table, [
      {
        type: 'seatEntrant',
        player: {userId: entrant.id, name: 'Alex', photoUrl: null},
        sessionId: randomUUID(),
        stack: 1500,
        isSittingOut: false,
      },
    ]);
  async function moveEntrant(transaction, [source, destination]) {
    await applyTableCommands(transaction, source, [{type: 'unseatEntrant', userId: entrant.id}]);
    await seatEntrant(transaction, destination);
  }
  async function listVisibleStacks() {
    await entrant.player.flushMessages();
    return tableIds.map(id => entrant.player.views.get(id)?.seats[0]?.stack);
  }

  await changeTables((transaction, [first]) => seatEntrant(transaction, first));
  return {changeTables, moveEntrant, listVisibleStacks};
}

test("a move between two tables reaches the entrant's device", async ({server}) => {
  const {changeTables, moveEntrant, listVisibleStacks} = await setUpEntrant(server);

  await changeTables(moveEntrant);

  expect(await listVisibleStacks()).toEqual([undefined, 1500]);
});

test('nobody hears of a move that is rolled back', async ({server}) => {
  const {changeTables, moveEntrant, listVisibleStacks} = await setUpEntrant(server);

  const failedMove = changeTables(async (transaction, lockedTables) => {
    await moveEntrant(transaction, lockedTables);
    throw new Error('Failure before the commit');
  });

  await expect(failedMove).rejects.toThrow('Failure before the commit');
  expect(await listVisibleStacks()).toEqual([1500, undefined]);
});

test('an entrant who was removed from the club is sent no table', async ({server}) => {
  const {listVisibleStacks} = await setUpEntrant(server, {status: 'removed'});

  await server.advanceClock(0);

  expect(await listVisibleStacks()).toEqual([undefined, undefined]);
});
