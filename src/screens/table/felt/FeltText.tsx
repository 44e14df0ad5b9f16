import {memo} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {PALETTES, type ColorToken} from '../../../theme/palettes';

interface FeltTextProps extends TextProps {
  size: number;
  weight?: keyof typeof styles;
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
        styles[weight],
        {fontSize: size, lineHeight: size * 1.35, color: PALETTES.dark[color]},
        style,
      ]}
    />
  );
});

const BASE_STYLE = {flexShrink: 1, textAlign: 'center', includeFontPadding: false} as const;

const styles = StyleSheet.create({
  medium: {...BASE_STYLE, fontFamily: 'Poppins-Medium'},
  semibold: {...BASE_STYLE, fontFamily: 'Poppins-SemiBold'},
  bold: {...BASE_STYLE, fontFamily: 'Poppins-Bold'},
});
