import {useRef} from 'react';
import {Platform, type GestureResponderEvent, type ViewProps} from 'react-native';
import type {Point} from '../../types/point';
import {MIN_DRAG_DISTANCE} from './useBubbleDrag';

function getTouchPoint({nativeEvent}: GestureResponderEvent): Point {
  const {pageX, pageY} = nativeEvent.changedTouches[0] ?? nativeEvent;
  return {x: pageX, y: pageY};
}

/**
 * Props that call `onTap` as the finger lifts. A browser reports a touch as a press only after
 * emulating a mouse, and not at all after a fling. Phones need none.
 */
export function useBrowserTap(onTap: (() => void) | undefined): ViewProps {
  const startPoint = useRef<Point>({x: 0, y: 0});

  function handleTouchStart(event: GestureResponderEvent) {
    startPoint.current = getTouchPoint(event);
  }

  function handleTouchEnd(event: GestureResponderEvent) {
    // Suppresses the emulated mouse events, and with them a second press.
    event.preventDefault();
    const {x, y} = getTouchPoint(event);
    if (Math.hypot(x - startPoint.current.x, y - startPoint.current.y) < MIN_DRAG_DISTANCE) {
      onTap?.();
    }
  }

  return Platform.OS === 'web' ? {onTouchStart: handleTouchStart, onTouchEnd: handleTouchEnd} : {};
}
