import {handRoutes, tableRoutes} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchOpenTables() {
  return callRoute(tableRoutes.list);
}

export function fetchTable(tableId: string) {
  return callRoute(tableRoutes.get, {params: {tableId}});
}

export function fetchSessionHands(sessionId: string, cursor: string | undefined) {
  return callRoute(handRoutes.listBySession, {params: {sessionId}, query: {cursor}});
}
