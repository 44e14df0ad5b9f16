import {memo} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {PALETTES} from '../theme/palettes';

export const ChipIcon = memo(function ChipIconView({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      <Circle r={10} fill={PALETTES.dark.gold} />
      <Circle
        r={7.4}
        fill="none"
        stroke="black"
        strokeOpacity={0.55}
        strokeWidth={2.6}
        strokeDasharray={[3.1, 4.65]}
      />
      <Circle r={4} fill="white" fillOpacity={0.6} />
    </Svg>
  );
});
