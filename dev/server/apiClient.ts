import {
  buildPath,
  errorResponseSchema,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@feltside/contract';
import axios from 'axios';

/** Rejects with an Error that has the response's `status`, `code` and `issues`. */
export type CallRoute = <Route extends RouteDefinition>(
  route: Route,
  input?: RouteInput<Route>,
) => Promise<RouteResponse<Route>>;

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** A REST client for programs that run in Node: practice players, tests and benchmarks. */
export function createApiClient(serverUrl: string, token?: string): CallRoute {
  const client = axios.create({
    baseURL: serverUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    proxy: false,
    validateStatus: null,
  });
  return async (route, input) => {
    const {params, query, body} = (input ?? {}) as RequestParts;
    const {status, data} = await client.request({
      method: route.method,
      url: buildPath(route.path, params),
      params: query,
      data: body,
      // By default axios labels an empty body as a form, which the server refuses.
      headers: {'Content-Type': body === undefined ? false : 'application/json'},
    });
    if (status >= 400) {
      const {code, message, issues} = errorResponseSchema.parse(data);
      throw Object.assign(new Error(`${route.method} ${route.path}: ${message}`), {
        status,
        code,
        issues,
      });
    }
    return status === 204 ? undefined : data;
  };
}
