import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../../theme/ThemeScope';

const RIM_RADIUS = 10;
const EDGE_SPOT_COUNT = 6;
const EDGE_SPOT_PERIOD = (2 * Math.PI * RIM_RADIUS) / EDGE_SPOT_COUNT;

/** A drawing of a poker chip. */
export function ChipMark({size}: {size: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Circle cx={12} cy={12} r={12} fill={colors.gold} />
        <Circle
          cx={12}
          cy={12}
          r={RIM_RADIUS}
          stroke="white"
          strokeWidth={2.6}
          strokeDasharray={[EDGE_SPOT_PERIOD * 0.4, EDGE_SPOT_PERIOD * 0.6]}
        />
        <Circle cx={12} cy={12} r={6} stroke={colors['on-accent']} strokeOpacity={0.3} />
      </Svg>
    </View>
  );
}
