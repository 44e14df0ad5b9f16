import {once} from 'node:events';
import {createAdapter} from '@socket.io/redis-adapter';
import type {FastifyBaseLogger} from 'fastify';
import {Redis} from 'ioredis';
import {SECOND_MS} from '../clock';
import {createUnusableSettingError} from '../settings';
import type {SocketServer} from './socketTypes';

const STARTUP_TIMEOUT_MS = 10 * SECOND_MS;

/** The adapter does not catch a failed publish, and an unhandled rejection ends the process. */
class BestEffortPublisher extends Redis {
  override publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
    return super.publish(channel, message).catch(() => 0);
  }
}

/** Shares rooms and relayed messages with the other nodes. Returns a function that disconnects. */
export async function attachRedisAdapter(
  io: SocketServer,
  redisUrl: string,
  logger: FastifyBaseLogger,
): Promise<() => void> {
  // Messages are dropped while Redis is down: each node's polls keep its own sockets current.
  const publisher = new BestEffortPublisher(redisUrl, {
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
  });
  const subscriber = new Redis(redisUrl, {maxRetriesPerRequest: null});
  const clients = [publisher, subscriber];
  for (const client of clients) {
    client.on('error', error => logger.warn(`Redis connection failed: ${error.message}`));
  }
  const disconnect = () => clients.forEach(client => client.disconnect());

  try {
    const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
    await Promise.all(clients.map(client => once(client, 'ready', {signal})));
  } catch (error) {
    disconnect();
    throw createUnusableSettingError('REDIS_URL', error);
  }
  io.adapter(createAdapter(publisher, subscriber));
  return disconnect;
}
