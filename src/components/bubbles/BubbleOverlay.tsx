import {useLayoutEffect, useMemo} from 'react';
import {useSeatedTableIds} from '../../hooks/useLiveTables';
import {useRouteTableId} from '../../hooks/useRouteTableId';
import {setBubbleTables, useBubblesStore} from '../../store/bubbles';
import {findMostUrgentTableId} from '../../store/pendingTurns';
import {useTablesStore} from '../../store/tables';
import {ThemeScope} from '../../theme/ThemeScope';
import {
  clampPoint,
  getBubbleVariant,
  getCenterBounds,
  getDefaultCenter,
} from '../../utils/bubbleLayout';
import {Bubble} from './Bubble';
import {useSafeArea} from './useSafeArea';
import {useSurface} from './useSurface';

function useOccupiedSlots(routeTableId: string | null) {
  const seatedTableIds = useSeatedTableIds();
  const hasLoadedSeats = useTablesStore(state => state.hasLoadedSeats);
  const slots = useBubblesStore(state => state.slots);

  // The stored slots are kept until the seats load, so that each table returns to its bubble.
  useLayoutEffect(() => {
    if (hasLoadedSeats) {
      setBubbleTables(seatedTableIds.filter(tableId => tableId !== routeTableId));
    }
  }, [hasLoadedSeats, seatedTableIds, routeTableId]);

  return hasLoadedSeats
    ? slots.flatMap((tableId, slotIndex) => (tableId === null ? [] : {tableId, slotIndex}))
    : [];
}

/** One bubble for each of the user's seats, except the table in view. */
export function BubbleOverlay() {
  const routeTableId = useRouteTableId();
  const occupiedSlots = useOccupiedSlots(routeTableId);
  const droppedCenters = useBubblesStore(state => state.droppedCenters);
  const mostUrgentTableId = useTablesStore(state =>
    findMostUrgentTableId(state, tableId => occupiedSlots.some(slot => slot.tableId === tableId)),
  );
  const area = useSafeArea();
  const arrangement = {area, bubbleCount: occupiedSlots.length, surface: useSurface(routeTableId)};
  const variant = getBubbleVariant(arrangement);
  const bounds = useMemo(() => getCenterBounds(area, variant), [area, variant]);

  // Unclipped, a halo at the right edge would let a browser scroll the app sideways.
  return (
    <ThemeScope scheme="dark" pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      {occupiedSlots.map(({tableId, slotIndex}, index) => (
        <Bubble
          key={slotIndex}
          {...clampPoint(droppedCenters[slotIndex] ?? getDefaultCenter(index, arrangement), bounds)}
          slotIndex={slotIndex}
          tableId={tableId}
          variant={variant}
          bounds={bounds}
          isMostUrgent={tableId === mostUrgentTableId}
        />
      ))}
    </ThemeScope>
  );
}
