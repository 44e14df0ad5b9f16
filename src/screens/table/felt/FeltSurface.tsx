import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, RadialGradient, Rect as SvgRect, Stop} from 'react-native-svg';
import {useTheme} from '../../../theme/ThemeScope';
import type {Rect} from '../layout/rect';
import {Slot} from './Slot';

const RAIL_WIDTH = 11;
const BETTING_LINE_INSET = 27;

/** The rail and the cloth. Its props are numbers, so a switch of tables does not redraw it. */
export const FeltSurface = memo(function FeltSurfaceView(rect: Rect) {
  const {colors} = useTheme();
  const clothId = useId();
  const railId = useId();
  const {width, height} = rect;
  const radius = Math.min(width / 2, height * 0.36);
  const getOutline = (inset: number) => ({
    x: inset,
    y: inset,
    width: Math.max(0, width - 2 * inset),
    height: Math.max(0, height - 2 * inset),
    rx: Math.max(0, radius - inset),
  });
  return (
    <Slot aria-hidden rect={rect} style={[styles.shadow, {borderRadius: radius}]}>
      <Svg width="100%" height="100%" fill="none">
        <Defs>
          <LinearGradient id={railId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.line} />
            <Stop offset="1" stopColor={colors.card} />
          </LinearGradient>
          <RadialGradient id={clothId} cx="50%" cy="48%" r="60%">
            <Stop offset="0.15" stopColor={colors.felt} />
            <Stop offset="1" stopColor={colors['felt-edge']} />
          </RadialGradient>
        </Defs>
        <SvgRect
          {...getOutline(0.5)}
          fill={`url(#${railId})`}
          stroke="white"
          strokeOpacity={0.09}
        />
        <SvgRect {...getOutline(RAIL_WIDTH)} fill={`url(#${clothId})`} />
        <SvgRect
          {...getOutline(RAIL_WIDTH + 1)}
          stroke="black"
          strokeOpacity={0.3}
          strokeWidth={3}
        />
        <SvgRect
          {...getOutline(BETTING_LINE_INSET)}
          stroke="white"
          strokeOpacity={0.08}
          strokeWidth={1.5}
        />
      </Svg>
    </Slot>
  );
});

const styles = StyleSheet.create({shadow: {boxShadow: '0 14px 32px rgba(0, 0, 0, 0.45)'}});
