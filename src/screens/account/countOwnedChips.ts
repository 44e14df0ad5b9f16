import type {Wallet} from '@feltside/contract';

export function countOwnedChips(wallet: Wallet): number {
  return wallet.balance + wallet.chipsOnTables;
}
