import {getSuit, type Card} from '@feltside/poker';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {usePreferencesStore} from '../store/preferences';
import {CARD_COLORS, PALETTES} from '../theme/palettes';
import {CARD_ASPECT_RATIO} from '../theme/tableLayout';
import {getCardFace, type CardVariant} from '../utils/cardFace';
import {formatCardName} from '../utils/pokerNames';
import {translateTable} from '../utils/translateTable';

export type CardEmphasis = 'highlighted' | 'dimmed';

interface PlayingCardProps {
  card: Card;
  /** The height is CARD_ASPECT_RATIO times this. */
  width: number;
  /** `mini` fills the face with the rank and suit, for widths under about 24. */
  variant?: CardVariant;
  emphasis?: CardEmphasis;
  /** Negative to lie under the next card of a row. */
  marginRight?: number;
}

export const PlayingCard = memo(function PlayingCardView({
  card,
  width,
  variant = 'regular',
  emphasis,
  marginRight,
}: PlayingCardProps) {
  const isFourColor = usePreferencesStore(state => state.fourColorDeck);
  const {rankPath, rankStrokeWidth, suitPath} = getCardFace(card, variant);
  const suitColors = isFourColor ? CARD_COLORS.fourColorSuits : CARD_COLORS.twoColorSuits;
  const color = suitColors[getSuit(card)];
  const height = width * CARD_ASPECT_RATIO;
  const isHighlighted = emphasis === 'highlighted';
  const name = formatCardName(card);
  return (
    <View
      cssInterop={false}
      accessible
      role="img"
      aria-label={isHighlighted ? translateTable('cards.winning', {name}) : name}
      style={[
        styles.card,
        isHighlighted && styles.highlightedCard,
        {width, height, marginRight, borderRadius: width * 0.14},
      ]}>
      {/* Phones truncate a numeric size, which would leave a gap at a fractional width. */}
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 140">
        <Path
          d={rankPath}
          fill="none"
          stroke={color}
          strokeWidth={rankStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={suitPath} fill={color} />
        {emphasis === 'dimmed' && (
          <Rect width={100} height={140} rx={13} fill="black" fillOpacity={0.4} />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {backgroundColor: CARD_COLORS.face, boxShadow: `0 0 2px 0.5px ${CARD_COLORS.edge}`},
  highlightedCard: {top: -3, boxShadow: `0 0 0 2.5px ${PALETTES.dark.accent}`},
});
