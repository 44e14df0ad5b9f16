import type {TableEvent, TableView} from '@feltside/poker';
import {getPresentedPot} from './presentedPot';

export interface ChipMove {
  direction: 'toPot' | 'toSeat';
  seatIndex: number;
  amount: number;
}

/** The bets that `events` swept into the pot, including one made in the same update. */
function listCollectedBets(previousView: TableView, events: TableEvent[]): ChipMove[] {
  const bets = previousView.seats.map(seat => seat?.bet ?? 0);
  for (const event of events) {
    if (event.type === 'playerActed' || event.type === 'betReturned') {
      const change = event.type === 'playerActed' ? event.amount : -event.amount;
      bets[event.seatIndex] = (bets[event.seatIndex] ?? 0) + change;
    } else if (event.type === 'betsCollected') {
      return bets
        .map((amount, seatIndex): ChipMove => ({direction: 'toPot', seatIndex, amount}))
        .filter(move => move.amount > 0);
    }
  }
  return [];
}

function listPayouts(view: TableView, events: TableEvent[]): ChipMove[] {
  const isNewPot = events.some(({type}) => type === 'handEnded' || type === 'potPresented');
  const winners = isNewPot ? (getPresentedPot(view)?.winners ?? []) : [];
  return winners.map(({seatIndex, amount}) => ({direction: 'toSeat', seatIndex, amount}));
}

export function listChipMoves(
  previousView: TableView,
  view: TableView,
  events: TableEvent[],
): ChipMove[] {
  return [...listCollectedBets(previousView, events), ...listPayouts(view, events)];
}
