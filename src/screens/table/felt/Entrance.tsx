import {useEffect, useState, type PropsWithChildren} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type {Point} from '../../../types/point';

const DURATION_MS = 260;

interface MotionProps extends PropsWithChildren {
  /** Where a dealt card starts, relative to where it lands. Without it, the card turns over. */
  origin?: Point;
  delayMs: number;
}

function Motion({origin, delayMs, children}: MotionProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.value = withDelay(delayMs, withTiming(1, {duration: DURATION_MS, easing}));
  }, [delayMs, progress]);

  const isDealt = origin !== undefined;
  const {x = 0, y = 0} = origin ?? {};
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.value * 4),
    transform: [
      {translateX: x * (1 - progress.value)},
      {translateY: y * (1 - progress.value)},
      isDealt ? {scale: 0.4 + 0.6 * progress.value} : {scaleX: 0.05 + 0.95 * progress.value},
    ],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Deals or turns over a card that mounts while `isAnimated`. The motion ends if that turns false. */
export function Entrance({isAnimated, ...motionProps}: MotionProps & {isAnimated: boolean}) {
  const [hasMotion, setHasMotion] = useState(isAnimated);
  if (hasMotion && !isAnimated) {
    setHasMotion(false);
  }
  return hasMotion ? <Motion {...motionProps} /> : motionProps.children;
}
