import {create} from 'zustand';

interface ConnectionState {
  /** The device has a network. */
  isOnline: boolean;
  isSocketConnected: boolean;
  /** The socket's last attempt to connect failed. */
  isServerUnreachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isSocketConnected: false,
  isServerUnreachable: false,
}));

/** Whether a control must be disabled because its write could not reach the server. */
export function useIsWriteBlocked(requiresConnection = true): boolean {
  return useConnectionStore(
    state => requiresConnection && (!state.isOnline || state.isServerUnreachable),
  );
}
