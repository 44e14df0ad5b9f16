import Svg, {Path} from 'react-native-svg';
import type {GlyphProps} from './Icon';

/** Filled when bold, and an outline otherwise. */
export function StarGlyph({color, size, variant}: GlyphProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M12 2.8l2.8 6 6.5.8-4.8 4.5 1.3 6.5-5.8-3.2-5.8 3.2 1.3-6.5-4.8-4.5 6.5-.8z"
        fill={variant === 'Bold' ? color : 'none'}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
