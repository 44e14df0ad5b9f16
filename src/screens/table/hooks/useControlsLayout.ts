import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../../hooks/useKeyboardHeight';
import {useColumnSize} from '../../../hooks/useScreenLayout';
import {computeControlsLayout, type ControlsLayout} from '../layout/controlsLayout';

export function useControlsLayout(): ControlsLayout {
  return computeControlsLayout(useColumnSize().height - useKeyboardHeight(), useSafeAreaInsets());
}
