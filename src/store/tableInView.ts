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

function runAfterNextPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}

/** The route follows after the paint, because changing it re-renders the navigators and bubbles. */
function switchTable(previousTableId: string, tableId: string): void {
  useTableSwitchStore.setState({pendingTableId: tableId});
  runAfterNextPaint(() => {
    const {pendingTableId} = useTableSwitchStore.getState();
    // Back or a link may have changed the route in the meantime.
    if (pendingTableId !== null && getRouteTableId() === previousTableId) {
      navigationRef.setParams({tableId: pendingTableId});
    }
    useTableSwitchStore.setState({pendingTableId: null});
  });
}

/** Reuses the stack's table screen if there is one, so that switching never grows the stack. */
export function openTable(tableId: string): void {
  Keyboard.dismiss();
  const routeTableId = getRouteTableId();
  if (routeTableId === null) {
    navigationRef.navigate('Table', {tableId}, {pop: true});
  } else {
    switchTable(routeTableId, tableId);
  }
}
