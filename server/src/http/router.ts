import type {RateLimitOptions} from '@fastify/rate-limit';
import {
  errorResponseSchema,
  type RouteAccess,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
} from '@feltside/contract';
import type {FastifyInstance, FastifyRequest, FastifySchema} from 'fastify';
import * as z from 'zod';
import {
  authenticateToken,
  requirePlayer,
  type Player,
  type SignedInUser,
} from '../accounts/authSessions';
import type {Context} from '../context';
import {RequestError} from '../requestError';

interface UserByAccess {
  public: null;
  optional: SignedInUser | null;
  session: SignedInUser;
  player: Player;
}

type HandlerInput<Route extends RouteDefinition> = RouteRequest<Route> & {
  user: UserByAccess[Route['access']];
  request: FastifyRequest;
};

/** Binds the contract's routes to handlers, with authentication and validation. */
export interface Router {
  add<Route extends RouteDefinition>(
    route: Route,
    handler: (input: HandlerInput<Route>) => Promise<RouteResponse<Route>>,
    config?: {rateLimit?: RateLimitOptions},
  ): void;
}

async function authenticateRequest(
  context: Context,
  request: FastifyRequest,
  access: RouteAccess,
): Promise<SignedInUser | null> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (access === 'public' || (access === 'optional' && token === undefined)) {
    return null;
  }
  if (token === undefined) {
    throw new RequestError('unauthenticated', 'The Authorization header has no bearer token');
  }
  const user = await authenticateToken(context, token);
  return access === 'player' ? requirePlayer(user) : user;
}

function createFastifySchema(route: RouteDefinition): FastifySchema {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{bearerToken: []}],
    ...(route.params && {params: route.params}),
    ...(route.query && {querystring: route.query}),
    ...(route.body && {body: route.body}),
    response: {
      ...(route.response ? {200: route.response} : {204: z.undefined()}),
      default: errorResponseSchema,
    },
  };
}

export function createRouter(app: FastifyInstance, context: Context): Router {
  return {
    add(route, handler, config) {
      app.route({
        method: route.method,
        url: route.path,
        schema: createFastifySchema(route),
        config,
        handler: async (request, reply) => {
          const user = await authenticateRequest(context, request, route.access);
          const {params, query, body} = request;
          // Fastify has validated these parts against the route's schemas.
          const input = {params, query, body, user, request} as unknown as HandlerInput<
            typeof route
          >;
          const response = await handler(input);
          return reply
            .code(route.response ? 200 : 204)
            .header('cache-control', 'no-store')
            .send(response);
        },
      });
    },
  };
}
