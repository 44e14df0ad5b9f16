import {hasLiveHand, type Card, type TableView} from '@feltside/poker';
import {Fragment} from 'react';
import {sortHoleCards} from '../../../utils/sortHoleCards';
import type {CardMotion} from '../hooks/useCardMotion';
import type {FeltLayout} from '../layout/feltLayout';
import {rotateLeft} from '../layout/rotateLeft';
import type {OpenPanel} from '../panels/usePanel';
import {CardBacks} from './CardBacks';
import {CardFan} from './CardFan';
import {EmptySeat} from './EmptySeat';
import {PlayerSeat} from './PlayerSeat';
import {getPresentedPot} from './presentedPot';

interface SeatsProps extends CardMotion {
  view: TableView;
  layout: FeltLayout;
  highlightedCards: Card[] | null;
  openPanel: OpenPanel;
}

/** Every seat, with the cards of everyone but the user. */
export function Seats({
  view,
  layout,
  highlightedCards,
  isAnimated,
  dealKey,
  openPanel,
}: SeatsProps) {
  const {hand, me} = view;
  const winners = getPresentedPot(view)?.winners;
  const isJoinable = view.settings.mode === 'cash' && view.status === 'open';

  // In order of position on the felt, so that a switch changes a seat's content and moves no view.
  const seatEntries = rotateLeft([...layout.seats.entries()], me?.seatIndex ?? 0);

  return seatEntries.map(([seatIndex, seatLayout], position) => {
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
        {!isMe && hasLiveHand(seat) && !seat.shownCards && (
          <CardBacks
            key={dealKey}
            layout={seatLayout}
            seatIndex={seatIndex}
            dealer={layout.board}
            isAnimated={isAnimated}
          />
        )}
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
