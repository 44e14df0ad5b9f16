import {useLayoutEffect, useRef, type ComponentPropsWithRef} from 'react';
import {View} from 'react-native';

/**
 * A FlashList cell that reports its layout to the latest `onLayout`. In browsers a layout event is
 * delivered a task late, to the handler of an earlier render. If the list has shrunk in between,
 * that handler's index is past the end and FlashList throws.
 */
export function ListCell({onLayout, ...viewProps}: ComponentPropsWithRef<typeof View>) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
