import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import type {ColorToken} from '../../theme/palettes';
import {useTheme} from '../../theme/ThemeScope';

const PULSE = css.keyframes({
  from: {opacity: 0.55, transform: [{scale: 1.04}]},
  to: {opacity: 0.2, transform: [{scale: 1.16}]},
});
const URGENT_PULSE = css.keyframes({
  from: {opacity: 0.7, transform: [{scale: 1.1}]},
  to: {opacity: 0.25, transform: [{scale: 1.3}]},
});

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
          animationName: isMostUrgent ? URGENT_PULSE : PULSE,
          animationDuration: isMostUrgent ? 550 : 900,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: isMotionReduced ? 'paused' : 'running',
        },
      ]}
    />
  );
});
