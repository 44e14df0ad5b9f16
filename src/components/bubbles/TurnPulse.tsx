import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import type {ColorToken} from '../../theme/palettes';
import {useTheme} from '../../theme/ThemeScope';

/** A browser renders on the main thread around the end of each iteration, so iterations are long. */
const PULSES_PER_ITERATION = 10;

interface HaloState {
  opacity: number;
  scale: number;
}

function createPulseAnimation(periodMs: number, contracted: HaloState, expanded: HaloState) {
  const stepCount = 2 * PULSES_PER_ITERATION;
  const keyframes = Array.from({length: stepCount + 1}, (_, index) => {
    const {opacity, scale} = index % 2 === 0 ? contracted : expanded;
    return [`${(100 * index) / stepCount}%`, {opacity, transform: [{scale}]}];
  });
  return {
    animationName: css.keyframes(Object.fromEntries(keyframes)),
    animationDuration: periodMs * PULSES_PER_ITERATION,
  };
}

const PULSE = createPulseAnimation(1800, {opacity: 0.55, scale: 1.04}, {opacity: 0.2, scale: 1.16});
const URGENT_PULSE = createPulseAnimation(
  1100,
  {opacity: 0.7, scale: 1.1},
  {opacity: 0.25, scale: 1.3},
);

/** The halo behind a bubble on the player's turn. Under reduced motion it is static. */
export const TurnPulse = memo(function TurnPulseView({
  color,
  isMostUrgent,
}: {
  color: ColorToken;
  isMostUrgent: boolean;
}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      testID="turn-pulse"
      style={[
        StyleSheet.absoluteFill,
        {
          borderRadius: '50%',
          backgroundColor: colors[color],
          pointerEvents: 'none',
          ...(isMostUrgent ? URGENT_PULSE : PULSE),
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: isMotionReduced ? 'paused' : 'running',
        },
      ]}
    />
  );
});
