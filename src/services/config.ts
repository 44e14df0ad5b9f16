import {configRoutes} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchPublicConfig() {
  return callRoute(configRoutes.get);
}
