import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

// iOS clips the accents of Poppins' capitals below a line height of 1.33 times the font size.
const VARIANTS = {
  display: {size: 'text-[28px] leading-[38px]', weight: 'bold'},
  title: {size: 'text-[24px] leading-[32px]', weight: 'bold'},
  heading: {size: 'text-[18px] leading-[26px]', weight: 'bold'},
  subheading: {size: 'text-[16px] leading-[24px]', weight: 'semibold'},
  body: {size: 'text-[15px] leading-[22px]', weight: 'regular'},
  label: {size: 'text-[14px] leading-[20px]', weight: 'medium'},
  detail: {size: 'text-[13px] leading-[19px]', weight: 'regular'},
  caption: {size: 'text-[12px] leading-[17px]', weight: 'medium'},
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'ink',
  className = '',
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...textProps}
      className={`${VARIANTS[variant].size} ${WEIGHTS[weight]} ${className}`}
      style={[{color: colors[color]}, style]}
    />
  );
}
