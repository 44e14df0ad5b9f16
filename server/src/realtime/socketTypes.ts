import type {ClientToServerEvents, ServerToClientEvents} from '@feltside/contract';
import type {Server, Socket} from 'socket.io';
import type {TableRelayEvents} from '../tables/relayMessages';

interface SocketData {
  userId: string;
  authSessionId: string;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  TableRelayEvents,
  SocketData
>;
export type UserSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  TableRelayEvents,
  SocketData
>;
