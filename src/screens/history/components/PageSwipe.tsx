import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/** The axis on which a touch first travels this far decides between a swipe and a scroll. */
const AXIS_LOCK_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 48;

interface PageSwipeProps {
  onSwipeLeft: () => void;
  onSwipeRight: () => void;
  children: ReactNode;
}

/** Detects horizontal swipes over the content of a vertical scroll view. */
export function PageSwipe({onSwipeLeft, onSwipeRight, children}: PageSwipeProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-AXIS_LOCK_DISTANCE, AXIS_LOCK_DISTANCE])
    .failOffsetY([-AXIS_LOCK_DISTANCE, AXIS_LOCK_DISTANCE])
    .onEnd(({translationX}, isCompleted) => {
      if (isCompleted && translationX <= -MIN_SWIPE_DISTANCE) {
        onSwipeLeft();
      } else if (isCompleted && translationX >= MIN_SWIPE_DISTANCE) {
        onSwipeRight();
      }
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="grow">
        {children}
      </View>
    </GestureDetector>
  );
}
