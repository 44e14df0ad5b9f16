import {useOverlaysStore} from '../../store/overlays';
import type {Surface} from '../../utils/bubbleLayout';

export function useSurface(routeTableId: string | null): Surface {
  const isSheetOpen = useOverlaysStore(state => state.openSheetCount > 0);
  if (isSheetOpen) {
    return 'sheet';
  }
  return routeTableId === null ? 'screen' : 'table';
}
