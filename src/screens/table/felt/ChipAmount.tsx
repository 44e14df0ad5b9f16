import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {PALETTES} from '../../../theme/palettes';
import {formatChipsWithin} from '../../../utils/chips';
import {FeltText} from './FeltText';

const ChipIcon = memo(function ChipIconView({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20">
      <Circle r={10} fill={PALETTES.dark.gold} />
      <Circle r={8} fill="none" stroke="white" strokeWidth={4} strokeDasharray={[3.4, 4.98]} />
      <Circle r={4.6} fill="black" fillOpacity={0.18} />
    </Svg>
  );
});

/** A bet on the felt, or chips on their way to or from the pot. */
export function ChipAmount({amount, scale}: {amount: number; scale: number}) {
  return (
    <View
      className="flex-row items-center rounded-full bg-black/45"
      style={{
        height: 18 * scale,
        gap: 2.5 * scale,
        paddingLeft: 3 * scale,
        paddingRight: 5 * scale,
      }}>
      <ChipIcon size={12 * scale} />
      <FeltText size={10.5 * scale}>{formatChipsWithin(amount, 4)}</FeltText>
    </View>
  );
}
