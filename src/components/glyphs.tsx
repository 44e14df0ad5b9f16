import Svg, {Path, Rect} from 'react-native-svg';
import type {GlyphProps} from './Icon';

// Icons that Iconsax lacks, drawn on its 24-point grid.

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

export function PlayingCardsGlyph({color, size, variant}: GlyphProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M5.5 5.5l-2 .6a2.2 2.2 0 0 0-1.5 2.7l2.7 9.7" />
      <Rect x={8} y={3} width={13.5} height={18} rx={3} />
      {variant === 'Bold' ? (
        <Path
          d="M9 3.5h11.5l1 2v13l-1 2H9l-1-2v-13zM14.75 7.5l-3.25 4.5 3.25 4.5L18 12z"
          fill={color}
          fillRule="evenodd"
          stroke="none"
        />
      ) : (
        <Path d="M14.75 8.5l-2.5 3.5 2.5 3.5 2.5-3.5z" />
      )}
    </Svg>
  );
}
