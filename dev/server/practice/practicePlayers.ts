import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {tableRoutes, type TableSummary} from '@feltside/contract';
import {getBuyInRange, getMySeat, isMyTurn, type TableView} from '@feltside/poker';
import {createAuthSession} from '../../../server/src/accounts/authSessions';
import type {RunningServer} from '../../../server/src/startServer';
import {createApiClient} from '../apiClient';
import {getPracticeEmail, PRACTICE_PLAYER_NAMES, SAMPLE_TABLES} from '../seed/sampleTables';
import {TableClient} from '../TableClient';
import {chooseAction} from './chooseAction';

const MIN_PAUSE_MS = 600;
const MAX_PREFLOP_PAUSE_MS = 1400;
const MAX_POSTFLOP_PAUSE_MS = 2400;

function needsResponse(view: TableView | undefined): boolean {
  const seat = view && getMySeat(view);
  return !!seat && (isMyTurn(view) || seat.state !== 'active');
}

async function sendResponse(client: TableClient, tableId: string): Promise<void> {
  const view = client.views.get(tableId);
  if (!view) {
    return;
  }
  const seatState = getMySeat(view)?.state;
  const action = chooseAction(view);
  if (action) {
    await client.sendAction(tableId, action);
  } else if (seatState === 'sitting_out') {
    await client.sendIntent({type: 'sitIn', tableId});
  } else if (seatState === 'rebuy_window') {
    const amount = getBuyInRange(view.settings).max;
    await client.sendIntent({type: 'rebuy', tableId, amount, requestId: randomUUID()});
  }
}

function playAllTables(client: TableClient, logError: (error: Error) => void): void {
  const busyTableIds = new Set<string>();
  client.addViewListener(async (tableId, view) => {
    if (busyTableIds.has(tableId)) {
      return;
    }
    busyTableIds.add(tableId);
    const maxPauseMs =
      view.hand?.street === 'preflop' ? MAX_PREFLOP_PAUSE_MS : MAX_POSTFLOP_PAUSE_MS;
    while (client.socket.connected && needsResponse(client.views.get(tableId))) {
      await setTimeout(randomInt(MIN_PAUSE_MS, maxPauseMs));
      await sendResponse(client, tableId).catch(logError);
    }
    busyTableIds.delete(tableId);
  });
}

/** A practice player never takes the last free seat. */
function shouldSit(name: string, table: TableSummary): boolean {
  const sample = SAMPLE_TABLES.find(({settings}) => settings.name === table.name);
  return !!sample?.playerNames.includes(name) && table.maxSeats - table.seatsTaken > 1;
}

async function startPracticePlayer(server: RunningServer, name: string): Promise<void> {
  const logError = (error: Error) => console.warn(`Practice player ${name}: ${error.message}`);
  const {token} = await createAuthSession(server.context, getPracticeEmail(name));
  const client = new TableClient(server.url, token);
  playAllTables(client, logError);
  await client.connect();

  for (const table of await createApiClient(server.url, token)(tableRoutes.list)) {
    if (!client.views.has(table.id) && shouldSit(name, table)) {
      const buyIn = randomInt(6, 11) * 10 * table.bigBlind;
      await client
        .sendIntent({
          type: 'sit',
          tableId: table.id,
          buyIn,
          requestId: randomUUID(),
          postsBigBlind: true,
        })
        .catch(logError);
    }
  }
}

/** Once signed in, they use only the public API. After a restart they resume their seats. */
export async function startPracticePlayers(server: RunningServer): Promise<void> {
  for (const name of PRACTICE_PLAYER_NAMES) {
    await startPracticePlayer(server, name);
  }
}
