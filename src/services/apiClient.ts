import {
  buildPath,
  errorResponseSchema,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@feltside/contract';
import axios, {AxiosError} from 'axios';
import {ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

interface ApiClientOptions {
  serverUrl: string;
  getToken: () => string | null;
  onUnauthenticated: () => void;
}

interface RequestParts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type RouteArguments<Route extends RouteDefinition> = keyof RouteInput<Route> extends never
  ? []
  : [input: RouteInput<Route>];

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
});

function convertToApiError(error: AxiosError): ApiError {
  const reply = errorResponseSchema.safeParse(error.response?.data);
  if (reply.success) {
    return new ApiError(reply.data.code, reply.data.issues);
  }
  if (error.response) {
    return new ApiError('internal_error');
  }
  return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network');
}

export function configureApiClient({
  serverUrl,
  getToken,
  onUnauthenticated,
}: ApiClientOptions): void {
  httpClient.defaults.baseURL = serverUrl;
  const {request, response} = httpClient.interceptors;
  request.clear();
  request.use(config => {
    const token = getToken();
    config.headers.Authorization = token && `Bearer ${token}`;
    return config;
  });
  response.clear();
  response.use(undefined, (error: AxiosError) => {
    // A late 401 for a previous token must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && usedCurrentToken) {
      onUnauthenticated();
    }
    throw convertToApiError(error);
  });
}

/** Calls a route of the contract. Rejects with an ApiError. */
export function callRoute<Route extends RouteDefinition>(
  route: Route,
  ...input: RouteArguments<Route>
): Promise<RouteResponse<Route>>;
export async function callRoute(route: RouteDefinition, input: object = {}): Promise<unknown> {
  const {params, query, body}: RequestParts = input;
  const response = await httpClient.request({
    method: route.method,
    url: buildPath(route.path, params),
    params: query,
    data: body,
    // Axios would label a bodiless POST as a form, which the server refuses.
    headers: {'Content-Type': body !== undefined && 'application/json'},
  });
  return route.response && response.data;
}

export async function uploadToRoute<Route extends RouteDefinition>(
  route: Route,
  formData: FormData,
): Promise<RouteResponse<Route>> {
  const response = await httpClient.postForm(route.path, formData, {timeout: UPLOAD_TIMEOUT_MS});
  return response.data;
}

/** Makes an absolute URL from a server-relative `photoUrl` or `logoUrl`. */
export function resolveImageUrl(url: string): string {
  return `${httpClient.defaults.baseURL}${url}`;
}
