import {useSeatedTableIds} from '../../hooks/useLiveTables';
import {useTableIdInView} from '../../hooks/useTableIdInView';
import {getTopClearance} from '../../utils/bubbleLayout';
import {useSafeArea} from './useSafeArea';
import {useSurface} from './useSurface';

export function useTopClearance(): number {
  const tableIdInView = useTableIdInView();
  return getTopClearance({
    area: useSafeArea(),
    bubbleCount: useSeatedTableIds().filter(tableId => tableId !== tableIdInView).length,
    surface: useSurface(tableIdInView),
  });
}
