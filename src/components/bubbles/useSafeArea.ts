import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColumnSize} from '../../hooks/useScreenLayout';
import {useVisibleHeight} from '../../hooks/useVisibleHeight';
import type {SafeArea} from '../../utils/bubbleLayout';

export function useSafeArea(): SafeArea {
  const {width} = useColumnSize();
  const height = useVisibleHeight();
  const {left, top, right, bottom} = useSafeAreaInsets();
  return useMemo(
    () => ({left, top, right: width - right, bottom: height - bottom}),
    [width, height, left, top, right, bottom],
  );
}
