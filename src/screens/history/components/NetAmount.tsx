import {Text, type TextProps} from '../../../components/Text';
import {formatSignedChips} from '../../../utils/chips';

export function NetAmount({amount, ...textProps}: TextProps & {amount: number}) {
  const signColor = amount > 0 ? 'success' : 'danger';
  return (
    <Text weight="bold" color={amount === 0 ? 'soft' : signColor} {...textProps}>
      {formatSignedChips(amount)}
    </Text>
  );
}
