import {io} from 'socket.io-client';

/** Returns a socket that is not connected yet, so that listeners can be added first. */
export function createSocket(serverUrl: string, token: string) {
  return io(serverUrl, {
    transports: ['websocket'],
    auth: {token},
    autoConnect: false,
    forceNew: true,
    reconnection: false,
  });
}

/** Resolves with the first argument of the next `eventName` event that satisfies `predicate`. */
export function waitForEvent(socket, eventName: string, predicate = _payload => true) {
  return new Promise(resolve => {
    socket.on(eventName, function handleEvent(payload) {
      if (predicate(payload)) {
        socket.off(eventName, handleEvent);
        resolve(payload);
      }
    });
  });
}

export async function connectSocket(serverUrl: string, token: string) {
  const socket = createSocket(serverUrl, token);
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject).connect();
  });
  return socket;
}
