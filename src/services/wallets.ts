import {walletRoutes} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchWallets() {
  return callRoute(walletRoutes.list);
}

export function fetchWalletEntries(clubId: string, cursor?: string) {
  return callRoute(walletRoutes.listEntries, {params: {clubId}, query: {cursor}});
}

export function requestChips(clubId: string, amount: number) {
  return callRoute(walletRoutes.requestChips, {params: {clubId}, body: {amount}});
}
