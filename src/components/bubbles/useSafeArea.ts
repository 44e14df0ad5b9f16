import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {useColumnSize} from '../../hooks/useScreenLayout';
import type {SafeArea} from '../../utils/bubbleLayout';

export function useSafeArea(): SafeArea {
  const {width, height} = useColumnSize();
  const {left, top, right, bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return useMemo(
    () => ({left, top, right: width - right, bottom: height - bottom - keyboardHeight}),
    [width, height, left, top, right, bottom, keyboardHeight],
  );
}
