import type {Server as HttpServer} from 'node:http';
import {Server} from 'socket.io';
import {authenticateToken, requirePlayer} from '../accounts/authSessions';
import {SECOND_MS} from '../clock';
import type {Context} from '../context';
import {RequestError} from '../requestError';
import {limitMessageRate} from './messageRateLimit';
import {getAuthSessionRoom, getUserRoom} from './rooms';
import type {SocketServer, UserSocket} from './socketTypes';

const MAX_MESSAGE_BYTES = 4096;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2 * SECOND_MS;

export function createSocketServer(httpServer: HttpServer): SocketServer {
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    // A dead connection must be detected within one 20-second turn.
    pingInterval: 5 * SECOND_MS,
    pingTimeout: 10 * SECOND_MS,
  });
  // A suspended phone never answers a close frame, and would delay a shutdown by 30 seconds.
  io.engine.on('connection', (connection: UserSocket['conn']) => {
    const {socket} = connection.request;
    connection.once('close', () =>
      socket.setTimeout(CLOSE_HANDSHAKE_TIMEOUT_MS, () => socket.destroy()),
    );
  });
  return io;
}

async function authenticateSocket(context: Context, socket: UserSocket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') {
    throw new RequestError('unauthenticated', 'auth.token must be a string');
  }
  const player = requirePlayer(await authenticateToken(context, token));
  socket.data = {userId: player.id, authSessionId: player.authSessionId};
}

export function registerSocketAuthentication(context: Context): void {
  context.io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      error => {
        if (error instanceof RequestError) {
          next(new Error(error.code));
        } else {
          context.logger.error({err: error}, 'Socket authentication failed');
          next(new Error('internal_error'));
        }
      },
    );
  });
  context.io.on('connection', socket => {
    void socket.join([
      getUserRoom(socket.data.userId),
      getAuthSessionRoom(socket.data.authSessionId),
    ]);
    limitMessageRate(socket, context.clock);
    socket.on('connection:check', acknowledge => {
      if (typeof acknowledge === 'function') {
        acknowledge({serverTime: context.clock.now()});
      }
    });
  });
}
