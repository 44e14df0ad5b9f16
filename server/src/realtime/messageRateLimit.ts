import type {IntentReply} from '@feltside/contract';
import {SECOND_MS, type Clock} from '../clock';
import type {UserSocket} from './socketTypes';

/** Per socket. A player at eight tables sends a few messages a second. */
export const MESSAGE_RATE_LIMIT = {max: 300, windowMs: 10 * SECOND_MS};

/** Drops the messages over the limit, and answers each with `rate_limited`. */
export function limitMessageRate(socket: UserSocket, clock: Clock): void {
  let windowStartedAt = clock.now();
  let messageCount = 0;

  socket.use((message, next) => {
    const now = clock.now();
    if (now - windowStartedAt >= MESSAGE_RATE_LIMIT.windowMs) {
      windowStartedAt = now;
      messageCount = 0;
    }
    messageCount += 1;
    const reply: unknown = message.at(-1);
    if (messageCount <= MESSAGE_RATE_LIMIT.max) {
      next();
    } else if (typeof reply === 'function') {
      reply({error: 'rate_limited'} satisfies IntentReply);
    }
  });
}
