import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** A loopback proxy whose network faults a test controls. */
export async function startTcpProxy(initialTarget: {host: string; port: number}) {
  const sockets = new Set<Socket>();
  let target = initialTarget;
  let mode: 'open' | 'stalled' | 'cut' = 'open';

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', data => mode === 'open' && destination.write(data));
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      if (mode !== 'stalled') {
        destination.destroySoon();
      }
    });
    source.on('end', () => mode !== 'stalled' && source.end());
  }

  const socketOptions = {noDelay: true, allowHalfOpen: true};
  const server = createServer(socketOptions, client => {
    if (mode === 'cut') {
      client.destroy();
      return;
    }
    const upstream = connect({...target, ...socketOptions});
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    dropConnections,

    /** Closes every connection and refuses new ones. */
    cut() {
      mode = 'cut';
      dropConnections();
    },

    /** Discards all traffic and closes nothing, as a network partition does. */
    stall() {
      mode = 'stalled';
    },

    /** Forwards new connections again. The old ones may have lost bytes, and are closed. */
    restore(nextTarget = initialTarget) {
      mode = 'open';
      target = nextTarget;
      dropConnections();
    },

    stop() {
      server.close();
      dropConnections();
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
