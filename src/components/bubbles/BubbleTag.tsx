import {memo} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '../../theme/palettes';
import {useTheme} from '../../theme/ThemeScope';
import {Icon, type Glyph} from '../Icon';
import {Text} from '../Text';

const SIZES = {
  small: {height: 13, fontSize: 9, paddingHorizontal: 4},
  medium: {height: 16, fontSize: 10, paddingHorizontal: 6},
  large: {height: 19, fontSize: 10.5, paddingHorizontal: 8},
};

interface BubbleTagProps {
  label: string;
  size: keyof typeof SIZES;
  icon?: Glyph;
  /** A light background, in place of the dark one. */
  fill?: ColorToken;
}

/** A pill on a bubble's rim. A bubble has a fixed size, so its text does not scale. */
export const BubbleTag = memo(function BubbleTagView({label, size, icon, fill}: BubbleTagProps) {
  const {colors} = useTheme();
  const {height, fontSize, paddingHorizontal} = SIZES[size];
  const contentColor = fill ? 'on-accent' : 'ink';
  return (
    <View
      className="max-w-full flex-row items-center gap-0.5 rounded-full"
      style={{height, paddingHorizontal, backgroundColor: colors[fill ?? 'line']}}>
      <Text
        weight="semibold"
        color={contentColor}
        numberOfLines={1}
        allowFontScaling={false}
        className="shrink"
        style={{fontSize, lineHeight: height}}>
        {label}
      </Text>
      {icon && <Icon icon={icon} color={contentColor} size={fontSize} bold />}
    </View>
  );
});
