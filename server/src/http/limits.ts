import type {RateLimitOptions} from '@fastify/rate-limit';
import {MINUTE_MS} from '../clock';

export const MAX_BODY_BYTES = 64 * 1024;

/** Per IP address, route and node. Each is above the traffic of a busy club on one Wi-Fi network. */
export const RATE_LIMITS = {
  signIn: {max: 300, timeWindow: 10 * MINUTE_MS},
  reviewReport: {max: 30, timeWindow: 10 * MINUTE_MS},
  inviteLookup: {max: 600, timeWindow: MINUTE_MS},
  imageUpload: {max: 200, timeWindow: 10 * MINUTE_MS},
} satisfies Record<string, RateLimitOptions>;
