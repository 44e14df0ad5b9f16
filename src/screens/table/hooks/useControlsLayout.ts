import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useVisibleHeight} from '../../../hooks/useVisibleHeight';
import {computeControlsLayout, type ControlsLayout} from '../layout/controlsLayout';

export function useControlsLayout(): ControlsLayout {
  return computeControlsLayout(useVisibleHeight(), useSafeAreaInsets());
}
