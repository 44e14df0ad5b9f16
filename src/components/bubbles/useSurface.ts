import {useSheetsStore} from '../../store/sheets';
import type {Surface} from '../../utils/bubbleLayout';

export function useSurface(tableIdInView: string | null): Surface {
  const isSheetOpen = useSheetsStore(state => state.openSheetCount > 0);
  if (isSheetOpen) {
    return 'sheet';
  }
  return tableIdInView === null ? 'screen' : 'table';
}
