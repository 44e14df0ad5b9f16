import {useEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {dropBubble} from '../../store/bubbles';
import {clampPoint, type Bounds} from '../../utils/bubbleLayout';
import type {Point} from '../../types/point';

/** A touch that travels less than this is a tap. */
export const MIN_DRAG_DISTANCE = 8;
const MOVE_TIMING = {duration: 220};

/** Drags a bubble on the UI thread. Between drags it moves to `targetCenter`. */
export function useBubbleDrag(slotIndex: number, targetCenter: Point, bounds: Bounds) {
  const center = useSharedValue(targetCenter);
  const pointerOffset = useSharedValue({x: 0, y: 0});
  const wasDragged = useSharedValue(false);

  const {x, y} = targetCenter;
  useEffect(() => {
    center.set(withTiming({x, y}, MOVE_TIMING));
  }, [center, x, y]);

  const gesture = useMemo(() => {
    function moveToPointer({absoluteX, absoluteY}: {absoluteX: number; absoluteY: number}) {
      'worklet';
      const offset = pointerOffset.get();
      wasDragged.set(true);
      center.set(clampPoint({x: absoluteX - offset.x, y: absoluteY - offset.y}, bounds));
    }

    return Gesture.Pan()
      .withTestId(`bubble-drag-${slotIndex}`)
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .activeCursor('grabbing')
      .onBegin(({absoluteX, absoluteY}) => {
        pointerOffset.set({x: absoluteX - center.get().x, y: absoluteY - center.get().y});
        wasDragged.set(false);
      })
      .onStart(moveToPointer)
      .onUpdate(moveToPointer)
      .onEnd(() => {
        scheduleOnRN(dropBubble, slotIndex, center.get());
      });
  }, [slotIndex, bounds, center, pointerOffset, wasDragged]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: center.get().x}, {translateY: center.get().y}],
  }));

  /** Returns true once after a drag, because releasing a dragged bubble also reports a press. */
  function consumeDrag(): boolean {
    const result = wasDragged.get();
    wasDragged.set(false);
    return result;
  }

  return {gesture, positionStyle, consumeDrag};
}
