import {useId} from 'react';
import Svg, {Defs, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {SPADE_PATH} from '../assets/spadePath';
import {useTheme} from '../theme/ThemeScope';

/** Feltside's app icon. */
export function BrandMark({size}: {size: number}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cy="35%" fy="35%" r="80%">
          <Stop offset="0" stopColor={colors.felt} />
          <Stop offset="1" stopColor={colors['felt-edge']} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} rx={28} fill={`url(#${gradientId})`} />
      <Path d={SPADE_PATH} fill={colors.accent} transform="translate(50 49) scale(0.6)" />
    </Svg>
  );
}
