import {isDeepStrictEqual} from 'node:util';
import {FORCED_BET_TYPES, getView} from '@feltside/poker';
import {eq, isNull} from 'drizzle-orm';
import type {Context} from '../../server/src/context';
import {hands, tables} from '../../server/src/tables/schema';
import {tournamentEntries} from '../../server/src/tournaments/schema';
import {ledgerEntries, wallets} from '../../server/src/wallets/schema';
import type {FaultPlayer} from './FaultPlayer';

export function getHandKey(tableId: string, handNumber: number) {
  return `table ${tableId} hand ${handNumber}`;
}

/** Reads everything that the checks need from one snapshot of the database. */
export async function loadOutcome({database}: Context) {
  const rows = await database.transaction(
    async transaction => ({
      tables: await transaction.select().from(tables),
      hands: await transaction.select().from(hands),
      wallets: await transaction.select().from(wallets),
      ledgerEntries: await transaction.select().from(ledgerEntries),
      tournamentEntries: await transaction.select().from(tournamentEntries),
    }),
    {isolationLevel: 'repeatable read'},
  );
  const finishedHands = rows.hands.map(({tableId, record}) => ({...record, tableId}));
  const runningHands = rows.tables
    .filter(({state}) => state.deal && !state.table.hand.result)
    .map(({id, state}) => ({...state.deal, tableId: id, number: state.handCount}));
  const handsByKey = new Map(
    [...finishedHands, ...runningHands].map(({tableId, number, players, actions}) => [
      getHandKey(tableId, number),
      {players, turns: actions.filter(action => !FORCED_BET_TYPES.includes(action.type))},
    ]),
  );
  return {...rows, handsByKey};
}

/** Compares what each client holds with the database, without asking the nodes for anything. */
export async function listStaleViews({database}: Context, players: FaultPlayer[]) {
  const rows = await database.select().from(tables);
  return players.flatMap(({user, views}) =>
    rows
      .filter(({id, state}) => views.has(id) || user.id in state.players)
      .filter(({id, state}) => !isDeepStrictEqual(views.get(id), getView(state, user.id)))
      .map(
        ({id, state}) =>
          `User ${user.id} holds version ${views.get(id)?.version} of table ${id}, which is at ${state.table.version}`,
      ),
  );
}

/** Lists the cash tables where nobody has acted since `startTime`, and entrants without a place. */
export async function listStuckGames({database}: Context, startTime: number) {
  const cashTables = await database.select().from(tables).where(eq(tables.mode, 'cash'));
  const entries = await database
    .select()
    .from(tournamentEntries)
    .where(isNull(tournamentEntries.place));
  return [
    ...cashTables
      .filter(({state}) =>
        Object.values(state.players).every(player => player.lastActiveAt < startTime),
      )
      .map(table => `Table ${table.id} is idle`),
    ...entries.map(entry => `Entrant ${entry.userId} has no place`),
  ];
}
