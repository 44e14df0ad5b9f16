import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {useTheme} from '../theme/ThemeScope';

/** A soft violet light in the top right corner of its parent. */
export function Glow({radius = 420}: {radius?: number}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-end overflow-hidden">
      <View>
        <Svg width={radius} height={radius} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset="0" stopColor={colors.violet} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.violet} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={90} cy={5} r={90} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}
