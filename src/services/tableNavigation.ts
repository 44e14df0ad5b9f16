import {Keyboard} from 'react-native';
import {navigationRef} from './navigationRef';

export function getTableIdInView(): string | null {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'Table' ? route.params.tableId : null;
}

/** Reuses the stack's table screen if there is one, so that switching never grows the stack. */
export function openTable(tableId: string): void {
  Keyboard.dismiss();
  navigationRef.navigate('Table', {tableId}, {pop: true});
}
