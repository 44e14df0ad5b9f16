import {memo} from 'react';
import {View} from 'react-native';
import {ChipIcon} from '../../../components/ChipIcon';
import {formatChipsWithin} from '../../../utils/chips';
import {FeltText} from './FeltText';

/** A bet on the felt, or chips on their way to or from the pot. */
export const ChipAmount = memo(function ChipAmountView({
  amount,
  scale,
}: {
  amount: number;
  scale: number;
}) {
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
});
