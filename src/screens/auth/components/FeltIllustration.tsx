import type {Suit} from '@feltside/poker';
import {View} from 'react-native';
import Svg, {Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text} from 'react-native-svg';
import {SUIT_PATHS} from '../../../assets/suitPaths';
import {SVG_BOLD_FONT} from '../../../theme/fonts';
import {CARD_COLORS, PALETTES} from '../../../theme/palettes';

const COLORS = PALETTES.dark;

function HoleCard({rank, suit, transform}: {rank: string; suit: Suit; transform: string}) {
  const color = CARD_COLORS.twoColorSuits[suit];
  return (
    <G transform={transform}>
      <Rect x={-38} y={-47} width={74} height={102} rx={12} fill="black" opacity={0.2} />
      <Rect x={-36} y={-50} width={72} height={100} rx={11} fill="white" />
      <Text x={-27} y={-17} {...SVG_BOLD_FONT} fontSize={32} fill={color}>
        {rank}
      </Text>
      <Path d={SUIT_PATHS[suit]} fill={color} transform="translate(6 20) scale(0.4)" />
    </G>
  );
}

function PokerChip({x, y, color}: {x: number; y: number; color: string}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cy={3} r={18} fill="black" opacity={0.25} />
      <Circle r={18} fill={color} />
      <Circle r={15.3} fill="none" stroke="white" strokeWidth={5} strokeDasharray="6 10" />
      <Circle r={9} fill="none" stroke="black" strokeOpacity={0.2} strokeWidth={1.5} />
    </G>
  );
}

/** Takes the height that the sign-in form leaves free. */
export function FeltIllustration() {
  return (
    <View aria-hidden className="min-h-24 flex-1">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 340 200">
          <Defs>
            <RadialGradient id="signInFelt">
              <Stop offset="0.2" stopColor={COLORS.felt} />
              <Stop offset="1" stopColor={COLORS['felt-edge']} />
            </RadialGradient>
          </Defs>
          <Rect
            x={6}
            y={8}
            width={328}
            height={184}
            rx={92}
            fill="url(#signInFelt)"
            stroke={COLORS.line}
            strokeWidth={10}
          />
          <Rect
            x={24}
            y={26}
            width={292}
            height={148}
            rx={74}
            fill="none"
            stroke="white"
            strokeOpacity={0.12}
          />
          <HoleCard rank="A" suit="s" transform="translate(142 100) rotate(-10)" />
          <HoleCard rank="K" suit="h" transform="translate(200 101) rotate(9)" />
          <PokerChip x={62} y={92} color={COLORS.violet} />
          <PokerChip x={76} y={116} color={COLORS.accent} />
          <PokerChip x={278} y={104} color={COLORS.gold} />
        </Svg>
      </View>
    </View>
  );
}
