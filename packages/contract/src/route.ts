import type * as z from 'zod';

/**
 * - `public`: no token is read.
 * - `optional`: a token is read when present.
 * - `session`: a valid token is required.
 * - `player`: a valid token and a completed profile are required.
 */
export type RouteAccess = 'public' | 'optional' | 'session' | 'player';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: `/api/${string}`;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without a response schema answers 204. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts as a client sends them. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** The request parts after validation, as a handler receives them. */
export type RouteRequest<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = Route extends {response: z.ZodType}
  ? z.output<Route['response']>
  : void;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}
