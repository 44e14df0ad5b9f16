import {memo, type ComponentType} from 'react';
import {View} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {useTheme} from '../theme/ThemeScope';

export interface GlyphProps {
  color: string;
  size: number;
  variant: 'Linear' | 'Bold';
}

/** An Iconsax icon, or one of glyphs.tsx. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  icon: Glyph;
  color?: ColorToken;
  size?: number;
  bold?: boolean;
}

/** A decorative icon. Its parent carries the accessible name. */
export const Icon = memo(function IconView({
  icon: GlyphComponent,
  color = 'ink',
  size = 22,
  bold = false,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} variant={bold ? 'Bold' : 'Linear'} />
    </View>
  );
});
