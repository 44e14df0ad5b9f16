import {memo} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {FONT_STYLES, type FontWeight} from '../../../theme/fonts';
import type {ColorToken} from '../../../theme/palettes';
import {TEXT_COLOR_STYLES} from '../../../theme/textColors';

export interface FeltTextProps extends TextProps {
  size: number;
  weight?: FontWeight;
  color?: ColorToken;
}

/** Text in a box of the felt's layout. It scales with the table, not with the system's font size. */
export const FeltText = memo(function FeltTextView({
  size,
  weight = 'semibold',
  color = 'ink',
  style,
  ...textProps
}: FeltTextProps) {
  return (
    <Text
      cssInterop={false}
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[
        styles.text,
        FONT_STYLES[weight],
        TEXT_COLOR_STYLES.dark[color],
        {fontSize: size, lineHeight: size * 1.35},
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  text: {flexShrink: 1, textAlign: 'center', includeFontPadding: false},
});
