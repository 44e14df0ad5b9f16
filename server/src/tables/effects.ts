import {
  APP_PATHS,
  buildPath,
  type NotificationPayload,
  type NotificationType,
  type TableInfo,
} from '@feltside/contract';
import {listSeats, type ReleaseReason, type TableEffect, type TableEffectOf} from '@feltside/poker';
import {eq, inArray, sql} from 'drizzle-orm';
import {getDate} from '../clock';
import type {TransactionContext} from '../context';
import {events} from '../events/schema';
import {createNotifications} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {moveChips} from '../wallets/ledger';
import type {StoredTable} from './runtime';
import {tableSessions} from './schema';

const NOTIFICATION_BY_REASON: Partial<Record<ReleaseReason, NotificationType>> = {
  sat_out_too_long: 'seat_released',
  table_closed: 'table_closed',
};

/** The ledger refused to move the chips of `userId`. */
export class WalletError extends RequestError {
  readonly userId: string;

  constructor(userId: string, cause: RequestError) {
    super(cause.code, cause.message);
    this.userId = userId;
  }
}

async function changeWallet(
  transaction: TransactionContext,
  table: TableInfo,
  {kind, userId, sessionId, amount, requestId}: TableEffectOf<'walletChanged'>,
): Promise<void> {
  try {
    const {isRepeat} = await moveChips(transaction, {
      clubId: table.club.id,
      userId,
      kind,
      amount,
      actorId: kind === 'cashout' ? null : userId,
      requestId,
      tableId: table.id,
      sessionId,
      subjectName: table.name,
    });
    // The wallet was not debited, so the stack must not grow either.
    if (isRepeat) {
      throw new RequestError(
        'request_id_reused',
        `requestId ${requestId} is already in the ledger`,
      );
    }
  } catch (error) {
    throw error instanceof RequestError ? new WalletError(userId, error) : error;
  }
}

async function saveSessions(
  transaction: TransactionContext,
  {info, state}: StoredTable,
  effects: TableEffect[],
): Promise<void> {
  const {database, clock} = transaction;
  const ended = effects.filter(effect => effect.type === 'sessionEnded');
  const started = effects.filter(effect => effect.type === 'sessionStarted');
  if (ended.length > 0) {
    const sessionIds = ended.map(effect => effect.sessionId);
    await database
      .update(tableSessions)
      .set({endedAt: getDate(clock)})
      .where(inArray(tableSessions.id, sessionIds));
  }
  if (started.length > 0) {
    await database
      .insert(tableSessions)
      .values(
        started.map(({sessionId, userId, seatIndex}) => ({
          id: sessionId,
          tableId: info.id,
          userId,
          seatIndex,
          startedAt: getDate(clock),
        })),
      )
      // A tournament player's session continues at the table that they move to.
      .onConflictDoUpdate({
        target: tableSessions.id,
        set: {
          tableId: info.id,
          seatIndex: sql`excluded.seat_index`,
          startedAt: getDate(clock),
          endedAt: null,
        },
      });
  }

  const userIds = [...ended, ...started].map(effect => effect.userId);
  if (userIds.length > 0 && state.table.settings.mode === 'cash') {
    // A cash event mirrors its table, and is written only under that table's lock.
    await database
      .update(events)
      .set({seatsTaken: listSeats(state.table).length})
      .where(eq(events.id, info.eventId));
    publishChange(transaction, userIds, 'tables');
  }
}

function listNotifications(
  {id, name, club}: TableInfo,
  effect: TableEffect,
): {userId: string; payload: NotificationPayload}[] {
  if (effect.type === 'topUpCancelled') {
    const link = buildPath(APP_PATHS.table, {tableId: id});
    const values = {tableName: name, amount: effect.amount};
    return [{userId: effect.userId, payload: {type: 'top_up_cancelled', link, values}}];
  }
  if (effect.type === 'sessionEnded') {
    const type = NOTIFICATION_BY_REASON[effect.reason];
    const link = buildPath(APP_PATHS.wallet, {clubId: club.id});
    const values = {tableName: name, amount: effect.stack};
    return type ? [{userId: effect.userId, payload: {type, link, values}}] : [];
  }
  return [];
}

/** `table` holds the state that the effects led to. A finished hand is saved with that state. */
export async function saveEffects(
  transaction: TransactionContext,
  table: StoredTable,
  effects: TableEffect[],
): Promise<void> {
  await saveSessions(transaction, table, effects);

  const walletChanges = effects
    .filter(effect => effect.type === 'walletChanged')
    .sort((first, second) => first.userId.localeCompare(second.userId));
  for (const change of walletChanges) {
    await changeWallet(transaction, table.info, change);
  }

  if (table.state.table.settings.mode === 'cash') {
    const drafts = effects.flatMap(effect => listNotifications(table.info, effect));
    await createNotifications(transaction, drafts);
  }
}
