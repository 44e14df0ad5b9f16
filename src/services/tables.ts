import {tableRoutes} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchOpenTables() {
  return callRoute(tableRoutes.list);
}
