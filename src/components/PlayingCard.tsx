import type {Card} from '@feltside/poker';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {CARD_COLORS, PALETTES} from '../theme/palettes';
import {CARD_ASPECT_RATIO, CARD_RADIUS_RATIO} from '../theme/tableLayout';
import {CARD_FACE_SIZE, type CardVariant} from '../utils/cardFace';
import {formatCardName} from '../utils/pokerNames';
import {translateTable} from '../utils/translateTable';
import {CardSymbols} from './CardSymbols';

const VIEW_BOX = `0 0 ${CARD_FACE_SIZE.width} ${CARD_FACE_SIZE.height}`;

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
  const height = width * CARD_ASPECT_RATIO;
  const borderRadius = width * CARD_RADIUS_RATIO;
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
        {width, height, marginRight, borderRadius},
      ]}>
      {/* Phones truncate a numeric size, which would leave a gap at a fractional width. */}
      <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
        <CardSymbols card={card} variant={variant} />
      </Svg>
      {emphasis === 'dimmed' && (
        <View
          cssInterop={false}
          style={[StyleSheet.absoluteFill, styles.dimming, {borderRadius}]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {backgroundColor: CARD_COLORS.face, boxShadow: `0 0 2px 0.5px ${CARD_COLORS.edge}`},
  dimming: {backgroundColor: CARD_COLORS.dimming},
  highlightedCard: {top: -3, boxShadow: `0 0 0 2.5px ${PALETTES.dark.accent}`},
});
