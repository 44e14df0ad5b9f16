import {hasLiveHand, type TableView} from '@feltside/poker';
import type {CardMotion} from '../hooks/useCardMotion';
import type {FeltLayout} from '../layout/feltLayout';
import {CardBacks} from './CardBacks';

interface OpponentCardBacksProps extends CardMotion {
  view: TableView;
  layout: FeltLayout;
}

export function OpponentCardBacks({view, layout, isAnimated, dealKey}: OpponentCardBacksProps) {
  return layout.seats.map((seatLayout, position) => {
    const {seatIndex} = seatLayout;
    const seat = view.seats[seatIndex];
    const isMe = seatIndex === view.me?.seatIndex;
    const hasHiddenHand = !!seat && !isMe && hasLiveHand(seat) && !seat.shownCards;
    return (
      hasHiddenHand && (
        <CardBacks
          key={`${dealKey}:${position}`}
          layout={seatLayout}
          seatIndex={seatIndex}
          dealer={layout.board}
          isAnimated={isAnimated}
        />
      )
    );
  });
}
