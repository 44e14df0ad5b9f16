import {GAME_RULES} from '@feltside/poker';
import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColumnSize} from '../../../hooks/useScreenLayout';
import {listSeatedTables, useTablesStore, type LiveTable} from '../../../store/tables';
import {MAX_CORNER_BUBBLES, TABLE_HEADER_HEIGHT} from '../../../theme/tableLayout';
import {getBubbleRowsHeight} from '../../../utils/bubbleLayout';
import {computeFeltLayout} from '../layout/feltLayout';
import {useControlsLayout} from './useControlsLayout';

/** The felt's size: estimated for the first frame, and measured from then on. */
function useFeltSize() {
  const column = useColumnSize();
  const insets = useSafeAreaInsets();
  const controls = useControlsLayout();
  const [size, setSize] = useState({
    width: column.width,
    height: column.height - insets.top - TABLE_HEADER_HEIGHT - controls.height,
  });

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen that another one covers can measure as empty.
    if (layout.height > 0) {
      setSize(layout);
    }
  }

  return {width: size.width, height: size.height, onLayout};
}

/** In the returned layout, the user's seat is at the bottom. */
export function useFeltLayout({view}: LiveTable) {
  const {width, height, onLayout} = useFeltSize();
  const seatedTableCount = useTablesStore(state => listSeatedTables(state).length);
  const isSeated = view.me !== null;
  const bubbleCount = seatedTableCount - (isSeated ? 1 : 0);
  const bubbleRowsHeight =
    bubbleCount > MAX_CORNER_BUBBLES ? getBubbleRowsHeight(bubbleCount, width) : 0;
  const bottomSeatIndex = view.me?.seatIndex ?? 0;
  const seatCount = view.settings.maxSeats;
  const {holeCardCount} = GAME_RULES[view.settings.game];

  const layout = useMemo(
    () =>
      computeFeltLayout({
        width,
        height,
        seatCount,
        holeCardCount,
        isSeated,
        bubbleRowsHeight,
        bottomSeatIndex,
      }),
    [width, height, seatCount, holeCardCount, isSeated, bubbleRowsHeight, bottomSeatIndex],
  );

  return {layout, onLayout};
}
