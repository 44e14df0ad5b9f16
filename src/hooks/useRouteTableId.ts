import {useSyncExternalStore} from 'react';
import {navigationRef} from '../services/navigationRef';
import {getRouteTableId} from '../store/tableInView';

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** Null while another screen is in front. */
export function useRouteTableId(): string | null {
  return useSyncExternalStore(subscribeToNavigation, getRouteTableId);
}
