import {useProfile} from '../hooks/useAccount';
import {useBookings} from '../hooks/useBookings';
import {useRegistrations} from '../hooks/useTournaments';
import {useWallets} from '../hooks/useWallets';

function PlayerQueries() {
  useBookings('upcoming');
  useRegistrations('upcoming');
  useWallets();
  return null;
}

/** Keeps bookings and wallets cached while their tabs are unopened, so that they read offline. */
export function OfflineDataSync() {
  return useProfile() && <PlayerQueries />;
}
