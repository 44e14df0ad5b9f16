import {useSyncExternalStore} from 'react';
import {navigationRef} from '../services/navigationRef';
import {getTableIdInView} from '../services/tableNavigation';

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** Null while another screen is in front. */
export function useTableIdInView(): string | null {
  return useSyncExternalStore(subscribeToNavigation, getTableIdInView);
}
