import Svg, {Path} from 'react-native-svg';
import type {GlyphProps} from './Icon';

// Iconsax draws these two only inside a circle or a square.

function StrokeGlyph({path, color, size}: GlyphProps & {path: string}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path d={path} stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}

export function CheckGlyph(props: GlyphProps) {
  return <StrokeGlyph {...props} path="M5 12.5l4.5 4.5L19 7.5" />;
}

export function CloseGlyph(props: GlyphProps) {
  return <StrokeGlyph {...props} path="M7 7l10 10M17 7L7 17" />;
}
