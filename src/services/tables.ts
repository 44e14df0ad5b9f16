import {handRoutes, tableRoutes} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchOpenTables(clubId?: string) {
  return clubId
    ? callRoute(tableRoutes.listByClub, {params: {clubId}})
    : callRoute(tableRoutes.list);
}

export function fetchTable(tableId: string) {
  return callRoute(tableRoutes.get, {params: {tableId}});
}

export function fetchSessionHands(sessionId: string, cursor: string | undefined) {
  return callRoute(handRoutes.listBySession, {params: {sessionId}, query: {cursor}});
}
