import {DrizzleQueryError} from 'drizzle-orm';
import type {FastifyServerOptions} from 'fastify';
import type {Settings} from '../settings';

function serializeError(error: Error) {
  // A DrizzleQueryError's message lists the query's parameters, which can hold cards or tokens.
  // A PostgreSQL error's `detail` can too, so only these three fields are logged.
  const {
    name,
    message,
    stack = '',
  } = error instanceof DrizzleQueryError ? (error.cause ?? new Error('Query failed')) : error;
  return {type: name, message, stack};
}

export function createLoggerOptions(settings: Settings): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    serializers: {
      err: serializeError,
      // The route pattern replaces the URL, which can hold an invite code or a position.
      req: request => ({method: request.method, url: request.routeOptions.url}),
    },
  };
}
