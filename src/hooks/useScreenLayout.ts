import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_COLUMN_WIDTH, TAB_BAR_HEIGHT, TAB_BAR_OFFSET} from '../theme/layout';

const BOTTOM_GAP = 16;

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bottom padding that keeps content clear of the home indicator and the floating tab bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useIsTabScreen() ? TAB_BAR_HEIGHT + TAB_BAR_OFFSET : 0;
  return insets.bottom + tabBarClearance + BOTTOM_GAP;
}

/** The size of the app's centred column, which is narrower than a wide window. */
export function useColumnSize(): {width: number; height: number} {
  const {width, height} = useWindowDimensions();
  return {width: Math.min(width, MAX_COLUMN_WIDTH), height};
}
