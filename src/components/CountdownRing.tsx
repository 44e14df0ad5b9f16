import {memo, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {clamp, useAnimatedProps, useSharedValue} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {getServerTime} from '../store/tables';
import type {ColorToken} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring moves about a point in this time. All rings step together, so they share one repaint. */
const STEP_MS = 200;

interface CountdownRingProps {
  /** Epoch milliseconds on the server's clock. */
  deadline: number;
  durationMs: number;
  /** The outer diameter. */
  size: number;
  strokeWidth?: number;
  color?: ColorToken;
}

/** A ring that empties towards `deadline`. It moves without re-rendering. */
export const CountdownRing = memo(function CountdownRingView({
  deadline,
  durationMs,
  size,
  strokeWidth = 3,
  color = 'accent',
}: CountdownRingProps) {
  const {colors} = useTheme();
  const remainingMs = useSharedValue(deadline - getServerTime());
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function handleStep() {
      const now = getServerTime();
      remainingMs.set(Math.max(0, deadline - now));
      timer = setTimeout(handleStep, STEP_MS - (now % STEP_MS));
    }
    handleStep();
    return () => clearTimeout(timer);
  }, [deadline, remainingMs]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - clamp(remainingMs.get() / durationMs, 0, 1)),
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
