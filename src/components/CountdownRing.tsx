import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useRemainingSteps} from '../hooks/useCountdown';
import type {ColorToken} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';

interface Countdown {
  /** Epoch milliseconds on the server's clock. */
  deadline: number;
  durationMs: number;
}

interface RemainingArcProps extends Countdown {
  circlePath: string;
  circumference: number;
}

interface CountdownRingProps extends Countdown {
  /** The outer diameter. */
  size: number;
  strokeWidth?: number;
  color?: ColorToken;
}

/** It shortens by whole points, so a slow countdown skips most clock ticks. */
function RemainingArc({deadline, durationMs, circlePath, circumference}: RemainingArcProps) {
  const length = useRemainingSteps(deadline, durationMs, circumference);
  return (
    length > 0 && (
      <Path d={circlePath} strokeDasharray={[length, circumference]} strokeLinecap="round" />
    )
  );
}

/** A ring that empties towards `deadline`. */
export const CountdownRing = memo(function CountdownRingView({
  size,
  strokeWidth = 3,
  color = 'accent',
  ...countdown
}: CountdownRingProps) {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  // Clockwise from the top.
  const circlePath = `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius} ${radius} 0 0 1 0 ${-radius}`;
  return (
    <View aria-hidden>
      {/* Phones truncate a fractional size. The viewBox scales the ring to fit, unclipped. */}
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}>
        <Path d={circlePath} strokeOpacity={0.22} />
        <RemainingArc
          {...countdown}
          circlePath={circlePath}
          circumference={Math.ceil(2 * Math.PI * radius)}
        />
      </Svg>
    </View>
  );
});
