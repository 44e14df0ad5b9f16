import {memo, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {getServerTime} from '../store/tables';
import type {ColorToken} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';
import {onClockTick} from '../utils/clockTicks';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  /** The outer diameter. */
  size: number;
  strokeWidth?: number;
  color?: ColorToken;
}

interface CountdownRingProps extends RingProps {
  /** Epoch milliseconds on the server's clock. */
  deadline: number;
  durationMs: number;
}

const Ring = memo(function RingView({
  remainingRatio,
  size,
  strokeWidth = 3,
  color = 'accent',
}: RingProps & {remainingRatio: SharedValue<number>}) {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - remainingRatio.get()),
  }));

  const circle = {cx: size / 2, cy: size / 2, r: radius, stroke: colors[color], strokeWidth};
  return (
    <View aria-hidden style={{pointerEvents: 'none', transform: [{rotate: '-90deg'}]}}>
      {/* Phones truncate a fractional size. The viewBox scales the ring to fit, unclipped. */}
      <Svg width={size} height={size} viewBox={`0 0 ${size} ${size}`} fill="none">
        <Circle {...circle} strokeOpacity={0.22} />
        <AnimatedCircle
          {...circle}
          animatedProps={animatedProps}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

function getRemainingRatio(deadline: number, durationMs: number): number {
  return clamp((deadline - getServerTime()) / durationMs, 0, 1);
}

/** A ring that empties towards `deadline`. It moves without re-rendering. */
export function CountdownRing({deadline, durationMs, ...ringProps}: CountdownRingProps) {
  const remainingRatio = useSharedValue(getRemainingRatio(deadline, durationMs));

  useEffect(() => {
    const updateRatio = () => remainingRatio.set(getRemainingRatio(deadline, durationMs));
    updateRatio();
    return onClockTick(updateRatio);
  }, [deadline, durationMs, remainingRatio]);

  return <Ring remainingRatio={remainingRatio} {...ringProps} />;
}
