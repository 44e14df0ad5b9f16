import {ERROR_STATUSES} from '@feltside/contract';
import {AxiosError} from 'axios';
import {httpClient} from '../../../src/services/apiClient';
import {ApiError} from '../../../src/services/apiError';

/**
 * Answers the app's requests from `replies`, keyed like `GET /api/me`. A reply is a response body,
 * or an ApiError for a refusal. Other requests fail as network errors. Returns the request log.
 */
export function installFakeApi(replies: Record<string, unknown> = {}) {
  const requests = [];
  httpClient.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({route, query: config.params, body, headers: config.headers});
    if (!(route in replies)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const reply = replies[route];
    if (reply instanceof ApiError) {
      const {code, message, issues} = reply;
      const response = {status: ERROR_STATUSES[code], data: {code, message, issues}};
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return {status: 200, data: reply, config};
  };
  return requests;
}
