import {memo} from 'react';
import {StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {FONT_STYLES, type FontWeight} from '../theme/fonts';
import type {ColorToken} from '../theme/palettes';
import {TEXT_COLOR_STYLES} from '../theme/textColors';
import {useTheme} from '../theme/ThemeScope';

// iOS clips the accents of Poppins' capitals below a line height of 1.33 times the font size.
const VARIANT_STYLES = StyleSheet.create({
  display: {fontSize: 28, lineHeight: 38, ...FONT_STYLES.bold},
  title: {fontSize: 24, lineHeight: 32, ...FONT_STYLES.bold},
  heading: {fontSize: 18, lineHeight: 26, ...FONT_STYLES.bold},
  subheading: {fontSize: 16, lineHeight: 24, ...FONT_STYLES.semibold},
  body: {fontSize: 15, lineHeight: 22, ...FONT_STYLES.regular},
  label: {fontSize: 14, lineHeight: 20, ...FONT_STYLES.medium},
  detail: {fontSize: 13, lineHeight: 19, ...FONT_STYLES.regular},
  caption: {fontSize: 12, lineHeight: 17, ...FONT_STYLES.medium},
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_STYLES;
  weight?: FontWeight;
  color?: ColorToken;
}

export const Text = memo(function TextView({
  variant = 'body',
  weight,
  color = 'ink',
  style,
  ...textProps
}: TextProps) {
  const {scheme} = useTheme();
  return (
    <NativeText
      cssInterop={textProps.className !== undefined}
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[
        VARIANT_STYLES[variant],
        weight && FONT_STYLES[weight],
        TEXT_COLOR_STYLES[scheme][color],
        style,
      ]}
    />
  );
});
