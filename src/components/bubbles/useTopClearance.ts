import {useSeatedTableIds} from '../../hooks/useLiveTables';
import {useRouteTableId} from '../../hooks/useRouteTableId';
import {getTopClearance} from '../../utils/bubbleLayout';
import {useSafeArea} from './useSafeArea';
import {useSurface} from './useSurface';

export function useTopClearance(): number {
  const routeTableId = useRouteTableId();
  return getTopClearance({
    area: useSafeArea(),
    bubbleCount: useSeatedTableIds().filter(tableId => tableId !== routeTableId).length,
    surface: useSurface(routeTableId),
  });
}
