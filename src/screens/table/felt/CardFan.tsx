import type {Card} from '@feltside/poker';
import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PlayingCard, type CardEmphasis} from '../../../components/PlayingCard';
import {CARD_ASPECT_RATIO} from '../../../theme/tableLayout';
import type {Point} from '../../../types/point';
import type {Rect} from '../layout/rect';
import {Entrance} from './Entrance';
import {Slot} from './Slot';

const STAGGER_MS = 70;

interface CardFanProps {
  cards: Card[];
  rect: Rect;
  /** How many cards fill `rect`. Those still to come are outlined. */
  capacity?: number;
  /** These are highlighted and the others dimmed. Null leaves all of them plain. */
  highlightedCards: Card[] | null;
  isAnimated: boolean;
  dealOrigin?: Point;
  testID?: string;
}

function getCardEmphasis(card: Card, highlightedCards: Card[] | null): CardEmphasis | undefined {
  if (!highlightedCards) {
    return undefined;
  }
  return highlightedCards.includes(card) ? 'highlighted' : 'dimmed';
}

/** Cards spread across `rect`, overlapping where it is narrow. */
export const CardFan = memo(function CardFanView({
  cards,
  rect,
  capacity = cards.length,
  highlightedCards,
  isAnimated,
  dealOrigin,
  testID,
}: CardFanProps) {
  const cardWidth = rect.height / CARD_ASPECT_RATIO;
  const step = (rect.width - cardWidth) / (capacity - 1);
  return (
    <Slot rect={rect} testID={testID} style={styles.fan}>
      {cards.length > 0 &&
        Array.from({length: capacity - cards.length}, (_, index) => (
          <View
            key={index}
            className="absolute h-full rounded-md border border-white/10 bg-black/10"
            style={{right: index * step, width: cardWidth}}
          />
        ))}
      {cards.map((card, index) => (
        <Entrance
          key={index}
          isAnimated={isAnimated}
          origin={dealOrigin}
          delayMs={index * STAGGER_MS}>
          <PlayingCard
            card={card}
            width={cardWidth}
            emphasis={getCardEmphasis(card, highlightedCards)}
            marginRight={step - cardWidth}
          />
        </Entrance>
      ))}
    </Slot>
  );
}, isEqual);

const styles = StyleSheet.create({fan: {flexDirection: 'row', justifyContent: 'flex-start'}});
