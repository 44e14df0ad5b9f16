import {tableIntentSchema, type ErrorCode, type TableIntent} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import type {UserSocket} from '../realtime/socketTypes';
import {RequestError} from '../requestError';
import {runTableCommands} from './commands';
import {registerRelayHandlers} from './delivery';
import {applyMemberIntent} from './memberIntents';
import {enqueueTableTask} from './runtime';
import {sendSeats, unwatchTable, watchTable} from './subscriptions';

/** Per socket. A device has at most a few requests in flight for each of its tables. */
const MAX_PENDING_REQUESTS = 64;

function performIntent(context: Context, socket: UserSocket, intent: TableIntent): Promise<void> {
  const {userId} = socket.data;
  switch (intent.type) {
    case 'watch':
      return watchTable(context, socket, intent.tableId);
    case 'unwatch':
      return unwatchTable(context, socket, intent.tableId);
    case 'sit':
    case 'rebuy':
    case 'addChips':
    case 'sitIn':
      return runTransaction(context, transaction => applyMemberIntent(transaction, userId, intent));
    default:
      return runTableCommands(context, intent.tableId, [{...intent, userId}]);
  }
}

function handleIntent(context: Context, socket: UserSocket, message: unknown): Promise<void> {
  const {data: intent} = tableIntentSchema.safeParse(message);
  if (!intent) {
    throw new RequestError('invalid_input', 'The message does not match tableIntentSchema');
  }
  return enqueueTableTask(context.tables, intent.tableId, () =>
    performIntent(context, socket, intent),
  );
}

async function captureErrorCode(
  context: Context,
  handleRequest: () => Promise<void>,
): Promise<ErrorCode | null> {
  try {
    await handleRequest();
    return null;
  } catch (error) {
    if (error instanceof RequestError) {
      return error.code;
    }
    context.logger.error({err: error}, 'Table request failed');
    return 'internal_error';
  }
}

async function handleConnection(context: Context, socket: UserSocket): Promise<void> {
  let pendingCount = 0;

  async function answerRequest(reply: unknown, handleRequest: () => Promise<void>): Promise<void> {
    pendingCount += 1;
    const error =
      pendingCount > MAX_PENDING_REQUESTS
        ? 'rate_limited'
        : await captureErrorCode(context, handleRequest);
    pendingCount -= 1;
    // A client can omit the acknowledgement, or send any value in its position.
    if (typeof reply === 'function') {
      reply({error});
    }
  }

  socket.on('table:intent', (message, reply) =>
    answerRequest(reply, () => handleIntent(context, socket, message)),
  );
  socket.on('table:sync', reply => answerRequest(reply, () => sendSeats(context, socket)));

  if (await captureErrorCode(context, () => sendSeats(context, socket))) {
    // Closing the transport makes the client reconnect, which sends its seats again.
    socket.conn.close();
  }
}

export function registerTableSockets(context: Context): void {
  registerRelayHandlers(context);
  context.io.on('connection', socket => handleConnection(context, socket));
}
