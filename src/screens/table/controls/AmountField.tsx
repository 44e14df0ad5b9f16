import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextInput} from '../../../components/TextInput';
import {FIXED_HEIGHT_TEXT_PROPS, FONT_STYLES} from '../../../theme/fonts';
import {formatChips} from '../../../utils/chips';
import {translateTable as t} from '../../../utils/translateTable';
import type {RaiseAmount} from './raiseAmount';

const MAX_TEXT_LENGTH = 16;

interface AmountFieldProps {
  amount: RaiseAmount;
  isEditable: boolean;
  onChangeText: (text: string) => void;
}

/** The keyboard's Done key only closes the keyboard: a bet always takes the Raise button. */
export function AmountField({amount, isEditable, onChangeText}: AmountFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-link' : 'border-soft/40';

  function handleBlur() {
    setIsFocused(false);
    // Shows the cap on an amount above the stack or the pot limit.
    if (amount.to !== undefined) {
      onChangeText(formatChips(amount.to));
    }
  }

  return (
    <View
      className={`flex-1 flex-row rounded-field border bg-backdrop ${amount.error ? 'border-danger' : validBorder}`}>
      <TextInput
        aria-label={t('bet.amount')}
        accessibilityHint={amount.error}
        value={amount.text}
        readOnly={!isEditable}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        {...FIXED_HEIGHT_TEXT_PROPS}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the border.
  input: {marginVertical: -1, textAlign: 'center', ...FONT_STYLES.bold},
});
