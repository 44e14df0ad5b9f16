import {memo} from 'react';
import Svg, {Circle} from 'react-native-svg';
import {PALETTES} from '../theme/palettes';

export const ChipIcon = memo(function ChipIconView({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      <Circle r={10} fill={PALETTES.dark.gold} />
      <Circle r={8} fill="none" stroke="white" strokeWidth={4} strokeDasharray={[3.4, 4.98]} />
      <Circle r={4.6} fill="black" fillOpacity={0.18} />
    </Svg>
  );
});
