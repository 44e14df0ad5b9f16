import type {ClientToServerEvents, ServerToClientEvents} from '@feltside/contract';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';

interface SocketData {
  userId: string;
  authSessionId: string;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type UserSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
