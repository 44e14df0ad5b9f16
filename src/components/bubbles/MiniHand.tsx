import type {Card} from '@feltside/poker';
import {memo} from 'react';
import {View} from 'react-native';
import type {BubbleVariant} from '../../utils/bubbleLayout';
import type {SeatStatus} from '../../utils/seatSummary';
import {sortHoleCards} from '../../utils/sortHoleCards';
import {PlayingCardsGlyph} from '../glyphs';
import {Icon} from '../Icon';
import {PlayingCard} from '../PlayingCard';

const CARD_WIDTHS = {
  full: {pair: 23, grid: 14},
  compact: {pair: 15, grid: 11.5},
};
const CARD_GAP = 1;
const DIMMED_STATUSES: SeatStatus[] = ['folded', 'lost', 'away', 'rebuy', 'reconnecting'];

interface MiniHandProps {
  cards: Card[];
  status: SeatStatus;
  variant: BubbleVariant;
}

/** Hole cards that fit a bubble. Omaha hands take two rows, so that no rank or suit is covered. */
export const MiniHand = memo(function MiniHandView({cards, status, variant}: MiniHandProps) {
  const widths = CARD_WIDTHS[variant];
  if (cards.length === 0) {
    return <Icon icon={PlayingCardsGlyph} color="soft" size={widths.pair + 4} />;
  }
  const isPair = cards.length === 2;
  const cardWidth = isPair ? widths.pair : widths.grid;
  const columnCount = Math.max(2, Math.ceil(cards.length / 2));
  return (
    <View
      className="flex-row flex-wrap justify-center"
      style={{width: columnCount * (cardWidth + CARD_GAP), gap: CARD_GAP}}>
      {sortHoleCards(cards).map((card, index) => (
        <PlayingCard
          key={index}
          card={card}
          width={cardWidth}
          variant="mini"
          emphasis={DIMMED_STATUSES.includes(status) ? 'dimmed' : undefined}
        />
      ))}
    </View>
  );
});
