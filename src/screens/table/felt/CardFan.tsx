import type {Card} from '@feltside/poker';
import {View} from 'react-native';
import {getCardEmphasis, PlayingCard} from '../../../components/PlayingCard';
import {CARD_ASPECT_RATIO} from '../../../theme/tableLayout';
import type {Point, Rect} from '../layout/rect';
import {Entrance} from './Entrance';
import {Slot} from './Slot';

const STAGGER_MS = 70;
const LIT_CARD_LIFT = 3;

interface CardFanProps {
  cards: Card[];
  rect: Rect;
  /** How many cards fill `rect`. Those still to come are outlined. */
  capacity?: number;
  /** These are lit and the others dimmed. Null leaves all of them plain. */
  litCards: Card[] | null;
  isAnimated: boolean;
  dealOrigin?: Point;
  testID?: string;
}

/** Cards spread across `rect`, overlapping where it is narrow. */
export function CardFan({
  cards,
  rect,
  capacity = cards.length,
  litCards,
  isAnimated,
  dealOrigin,
  testID,
}: CardFanProps) {
  const cardWidth = rect.height / CARD_ASPECT_RATIO;
  const step = (rect.width - cardWidth) / (capacity - 1);
  return (
    <Slot rect={rect} testID={testID}>
      {cards.length > 0 &&
        Array.from({length: capacity - cards.length}, (_, index) => (
          <View
            key={index}
            className="absolute h-full rounded-md border border-white/10 bg-black/10"
            style={{right: index * step, width: cardWidth}}
          />
        ))}
      {cards.map((card, index) => {
        const emphasis = getCardEmphasis(card, litCards);
        const top = emphasis === 'lit' ? -LIT_CARD_LIFT : 0;
        return (
          <View key={index} style={{position: 'absolute', left: index * step, top}}>
            <Entrance isAnimated={isAnimated} origin={dealOrigin} delayMs={index * STAGGER_MS}>
              <PlayingCard card={card} width={cardWidth} emphasis={emphasis} />
            </Entrance>
          </View>
        );
      })}
    </Slot>
  );
}
