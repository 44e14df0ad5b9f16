import {Keyboard} from 'react-native';
import {create} from 'zustand';
import {navigationRef} from '../services/navigationRef';

interface TableSwitchState {
  /** The table that the table screen already shows, while its route still names the previous one. */
  pendingTableId: string | null;
}

export const useTableSwitchStore = create<TableSwitchState>(() => ({pendingTableId: null}));

/** Null while another screen is in front. */
export function getRouteTableId(): string | null {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'Table' ? route.params.tableId : null;
}

/** Null while another screen is in front. */
export function getTableIdInView(): string | null {
  const routeTableId = getRouteTableId();
  return routeTableId && (useTableSwitchStore.getState().pendingTableId ?? routeTableId);
}

/** Reuses the stack's table screen if there is one, so that switching never grows the stack. */
export function openTable(tableId: string): void {
  Keyboard.dismiss();
  navigationRef.navigate('Table', {tableId}, {pop: true});
  useTableSwitchStore.setState({pendingTableId: null});
}

/** A browser has painted by then. A phone has committed, and draws on its UI thread meanwhile. */
function runAfterNextFrame(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}

/**
 * Like `openTable`, but on the table screen the route follows a frame after the table, because
 * changing it re-renders the navigators and the bubbles. Only for a tap: a hidden app has no frames.
 */
export function openTappedTable(tableId: string): void {
  if (getRouteTableId() === null) {
    openTable(tableId);
    return;
  }
  const paramsAtTap = navigationRef.getCurrentRoute()?.params;
  Keyboard.dismiss();
  useTableSwitchStore.setState({pendingTableId: tableId});
  runAfterNextFrame(() => {
    const {pendingTableId} = useTableSwitchStore.getState();
    // Back or a link may have changed the route in the meantime.
    if (pendingTableId !== null && navigationRef.getCurrentRoute()?.params === paramsAtTap) {
      navigationRef.setParams({tableId: pendingTableId});
    }
    useTableSwitchStore.setState({pendingTableId: null});
  });
}
