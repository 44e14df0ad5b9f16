import {walletRoutes} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchWallets() {
  return callRoute(walletRoutes.list);
}

export function requestChips(clubId: string, amount: number) {
  return callRoute(walletRoutes.requestChips, {params: {clubId}, body: {amount}});
}
