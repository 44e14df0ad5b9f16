import {requestRoutes, walletRoutes, type Decision} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchInbox(clubId: string) {
  return callRoute(requestRoutes.getInbox, {params: {clubId}});
}

export function resolveChipRequest(
  params: {clubId: string; chipRequestId: string},
  decision: Decision,
) {
  return callRoute(walletRoutes.resolveChipRequest, {params, body: {decision}});
}
