import {getRank, getSuit, type Card, type Rank} from '@feltside/poker';
import i18next from 'i18next';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect, Text as SvgText} from 'react-native-svg';
import {SUIT_PATHS} from '../assets/suitPaths';
import {usePreferencesStore} from '../store/preferences';
import {SVG_BOLD_FONT} from '../theme/fonts';
import {CARD_COLORS, PALETTES} from '../theme/palettes';
import {CARD_ASPECT_RATIO} from '../theme/tableLayout';
import {formatCardName, formatRank} from '../utils/pokerNames';

/** Positions on a face of 100 by 140 units. */
const FACES = {
  regular: {x: 23, rankY: 47, fontSize: 48, suitY: 71, suitScale: 0.3},
  mini: {x: 50, rankY: 66, fontSize: 78, suitY: 103, suitScale: 0.56},
};

/** Wide ranks are condensed to fit the corner. */
const RANK_WIDTH_SCALES: Partial<Record<Rank, number>> = {T: 0.74, Q: 0.92};

export type CardEmphasis = 'highlighted' | 'dimmed';

interface PlayingCardProps {
  card: Card;
  /** The height is CARD_ASPECT_RATIO times this. */
  width: number;
  /** `mini` fills the face with the rank and suit, for widths under about 24. */
  variant?: keyof typeof FACES;
  emphasis?: CardEmphasis;
}

export const PlayingCard = memo(function PlayingCardView({
  card,
  width,
  variant = 'regular',
  emphasis,
}: PlayingCardProps) {
  const isFourColor = usePreferencesStore(state => state.fourColorDeck);
  const rank = getRank(card);
  const suit = getSuit(card);
  const {x, rankY, fontSize, suitY, suitScale} = FACES[variant];
  const fill = (isFourColor ? CARD_COLORS.fourColorSuits : CARD_COLORS.twoColorSuits)[suit];
  const height = width * CARD_ASPECT_RATIO;
  const isHighlighted = emphasis === 'highlighted';
  const name = formatCardName(card);
  return (
    <View
      accessible
      role="img"
      aria-label={isHighlighted ? i18next.t('cards.winning', {ns: 'table', name}) : name}
      style={{
        width,
        height,
        borderRadius: width * 0.14,
        backgroundColor: CARD_COLORS.face,
        boxShadow: isHighlighted
          ? `0 0 0 2.5px ${PALETTES.dark.accent}`
          : `0 0 2px 0.5px ${CARD_COLORS.edge}`,
      }}>
      {/* Phones truncate a numeric size, which would leave a gap at a fractional width. */}
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 140">
        <SvgText
          transform={`translate(${x} ${rankY}) scale(${RANK_WIDTH_SCALES[rank] ?? 1} 1)`}
          fill={fill}
          {...SVG_BOLD_FONT}
          fontSize={fontSize}
          textAnchor="middle">
          {formatRank(rank)}
        </SvgText>
        <Path
          d={SUIT_PATHS[suit]}
          fill={fill}
          transform={`translate(${x} ${suitY}) scale(${suitScale})`}
        />
        {variant === 'regular' && (
          <Path d={SUIT_PATHS[suit]} fill={fill} transform="translate(68 105) scale(0.52)" />
        )}
        {emphasis === 'dimmed' && (
          <Rect width={100} height={140} rx={13} fill="black" fillOpacity={0.4} />
        )}
      </Svg>
    </View>
  );
});
