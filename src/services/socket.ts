import type {ClientToServerEvents, ServerToClientEvents} from '@feltside/contract';
import {io, type Socket} from 'socket.io-client';

const MIN_RECONNECT_DELAY_MS = 300;
const MAX_RECONNECT_DELAY_MS = 3000;
const CONNECT_TIMEOUT_MS = 8000;
const CHECK_TIMEOUT_MS = 2000;

type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

interface SocketOptions {
  serverUrl: string;
  getToken: () => string | null;
  onUnauthenticated: () => void;
}

let sharedSocket: AppSocket | null = null;
let isEnabled = false;

export function configureSocket({serverUrl, getToken, onUnauthenticated}: SocketOptions): void {
  const socket: AppSocket = io(serverUrl, {
    autoConnect: false,
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: sendAuth => sendAuth({token: getToken()}),
  });

  // Socket.IO does not reconnect by itself after the server ends or refuses a connection.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      setTimeout(resumeSocket, MIN_RECONNECT_DELAY_MS);
    }
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthenticated') {
      onUnauthenticated();
    } else if (!socket.active) {
      setTimeout(resumeSocket, MAX_RECONNECT_DELAY_MS);
    }
  });
  sharedSocket = socket;
}

/** The app's one connection. The object and its listeners persist across reconnects and sign-outs. */
export function getSocket(): AppSocket {
  if (!sharedSocket) {
    throw new Error('getSocket was called before configureSocket');
  }
  return sharedSocket;
}

function resumeSocket(): void {
  if (isEnabled && !getSocket().active) {
    getSocket().connect();
  }
}

export function connectSocket(): void {
  isEnabled = true;
  resumeSocket();
}

export function disconnectSocket(): void {
  isEnabled = false;
  getSocket().disconnect();
}

/** Replaces the connection immediately, without waiting for the backoff delay. */
function reconnectSocket(): void {
  getSocket().disconnect();
  resumeSocket();
}

/** Reconnects unless the server answers: iOS can report a suspended socket's close an hour late. */
export function verifySocket(): void {
  const socket = getSocket();
  if (!socket.connected) {
    reconnectSocket();
    return;
  }
  socket.timeout(CHECK_TIMEOUT_MS).emit('connection:check', error => {
    if (error && socket.connected) {
      reconnectSocket();
    }
  });
}
