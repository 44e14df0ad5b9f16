import {useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColumnSize} from '../../hooks/useScreenLayout';
import type {SafeArea} from '../../utils/bubbleLayout';

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}

export function useSafeArea(): SafeArea {
  const {width, height} = useColumnSize();
  const {left, top, right, bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return useMemo(
    () => ({left, top, right: width - right, bottom: height - bottom - keyboardHeight}),
    [width, height, left, top, right, bottom, keyboardHeight],
  );
}
