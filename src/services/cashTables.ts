import {tableRoutes, type OpenTableInput} from '@feltside/contract';
import {callRoute} from './apiClient';

export function openCashTable(clubId: string, tableId: string, body: OpenTableInput) {
  return callRoute(tableRoutes.open, {params: {clubId, tableId}, body});
}

export function closeCashTable(tableId: string) {
  return callRoute(tableRoutes.close, {params: {tableId}});
}
