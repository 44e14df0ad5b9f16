import type {Wallet} from '@feltside/contract';
import type {ReactNode} from 'react';
import {useWallet} from '../hooks/useWallets';
import {ApiError} from '../services/apiError';
import {ErrorBanner} from './ErrorBanner';
import {QueryState} from './QueryState';

interface WalletStateProps {
  clubId: string;
  skeleton: ReactNode;
  children: (wallet: Wallet) => ReactNode;
}

/** Renders `children` with the user's wallet at a club, or the reason why there is none. */
export function WalletState({clubId, skeleton, children}: WalletStateProps) {
  return (
    <QueryState query={useWallet(clubId)} skeleton={skeleton}>
      {wallet =>
        wallet ? children(wallet) : <ErrorBanner error={new ApiError('membership_required')} />
      }
    </QueryState>
  );
}
