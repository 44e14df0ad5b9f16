import {BottomSheetTextInput, useBottomSheetInternal} from '@gorhom/bottom-sheet';
import type {ComponentType, Ref} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import {FONT_STYLES} from '../theme/fonts';
import {useTheme} from '../theme/ThemeScope';

export interface TextInputProps extends Omit<NativeTextInputProps, 'className'> {
  ref?: Ref<NativeTextInput>;
}

// BottomSheetTextInput lifts its sheet above the keyboard, but on blur it calls
// TextInput.State.currentlyFocusedInput, which react-native-web lacks.
const SheetTextInput = (
  Platform.OS === 'web' ? NativeTextInput : BottomSheetTextInput
) as ComponentType<TextInputProps>;

/** A themed input without a label or a box, for use on screens and in sheets. */
export function TextInput({style, ...inputProps}: TextInputProps) {
  const {scheme, colors} = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={scheme}
      placeholderTextColor={colors.soft}
      selectionColor={colors.violet}
      maxFontSizeMultiplier={1.6}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.ink}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    ...FONT_STYLES.regular,
    fontSize: 16,
    // Poppins' font padding is uneven, which would raise the text on Android.
    includeFontPadding: false,
  },
  multiline: {minHeight: 112, paddingVertical: 12, textAlignVertical: 'top'},
});
