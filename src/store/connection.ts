import {create} from 'zustand';

interface ConnectionState {
  /** The device has a network. */
  isOnline: boolean;
  isSocketConnected: boolean;
  /** The socket's last attempt to connect failed. */
  isServerUnreachable: boolean;
  /** Cached data is on screen because its refetch timed out or failed. */
  isServerSlow: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isSocketConnected: false,
  isServerUnreachable: false,
  isServerSlow: false,
}));

export function selectConnectionProblem(
  state: ConnectionState,
): 'offline' | 'unreachable' | 'slow' | null {
  if (!state.isOnline) {
    return 'offline';
  }
  if (state.isServerUnreachable) {
    return 'unreachable';
  }
  return state.isServerSlow ? 'slow' : null;
}

/** Whether a control must be disabled because its write could not reach the server. */
export function useIsWriteBlocked(requiresConnection = true): boolean {
  return useConnectionStore(
    state => requiresConnection && (!state.isOnline || state.isServerUnreachable),
  );
}
