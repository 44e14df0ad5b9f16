import type {Card, TableView} from '@feltside/poker';
import {Fragment} from 'react';
import {sortHoleCards} from '../../../utils/sortHoleCards';
import type {FeltLayout} from '../layout/feltLayout';
import type {OpenPanel} from '../panels/usePanel';
import {CardFan} from './CardFan';
import {EmptySeat} from './EmptySeat';
import {PlayerSeat} from './PlayerSeat';
import {getPresentedPot} from './presentedPot';

interface SeatsProps {
  view: TableView;
  layout: FeltLayout;
  highlightedCards: Card[] | null;
  isAnimated: boolean;
  openPanel: OpenPanel;
}

/** Every seat, with the cards that opponents have shown. */
export function Seats({view, layout, highlightedCards, isAnimated, openPanel}: SeatsProps) {
  const {hand, me} = view;
  const winners = getPresentedPot(view)?.winners;
  const isJoinable = view.settings.mode === 'cash' && view.status === 'open';

  return layout.seats.map((seatLayout, position) => {
    const {seatIndex} = seatLayout;
    const seat = view.seats[seatIndex];
    if (!seat) {
      return (
        isJoinable && (
          <EmptySeat
            key={position}
            seatIndex={seatIndex}
            layout={seatLayout}
            scale={layout.scale}
            action={me ? 'invite' : 'sit'}
            openPanel={openPanel}
          />
        )
      );
    }
    const isMe = seatIndex === me?.seatIndex;
    return (
      <Fragment key={position}>
        <PlayerSeat
          seat={seat}
          layout={seatLayout}
          scale={layout.scale}
          isMe={isMe}
          turn={hand?.turn?.seatIndex === seatIndex ? hand.turn : null}
          wonAmount={winners?.find(winner => winner.userId === seat.userId)?.amount ?? 0}
          isHandRunning={hand !== null}
        />
        {!isMe && seat.shownCards && (
          <CardFan
            cards={sortHoleCards(seat.shownCards)}
            rect={seatLayout.shownCards}
            highlightedCards={highlightedCards}
            isAnimated={isAnimated}
          />
        )}
      </Fragment>
    );
  });
}
