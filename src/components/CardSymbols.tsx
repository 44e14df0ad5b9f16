import {getSuit, type Card} from '@feltside/poker';
import {Path} from 'react-native-svg';
import {usePreferencesStore} from '../store/preferences';
import {CARD_COLORS} from '../theme/palettes';
import type {Point} from '../types/point';
import {getCardFace, type CardVariant} from '../utils/cardFace';

interface CardSymbolsProps {
  card: Card;
  variant: CardVariant;
  /** The card's top left corner, in the units of the enclosing Svg. */
  origin?: Point;
}

/** A card's rank and suit, for an Svg in which a card has the size CARD_FACE_SIZE. */
export function CardSymbols({card, variant, origin}: CardSymbolsProps) {
  const isFourColor = usePreferencesStore(state => state.fourColorDeck);
  const {rankPath, rankStrokeWidth, suitPath} = getCardFace(card, variant, origin);
  const suitColors = isFourColor ? CARD_COLORS.fourColorSuits : CARD_COLORS.twoColorSuits;
  const color = suitColors[getSuit(card)];
  return (
    <>
      <Path
        d={rankPath}
        fill="none"
        stroke={color}
        strokeWidth={rankStrokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={suitPath} fill={color} />
    </>
  );
}
