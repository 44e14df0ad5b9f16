import type {TableEvent, TableEventOf} from './events';
import {requireHand, requireSeat} from './seats';
import type {Hand, PublicTable, Seat} from './table';

const NOT_DEALT_IN = {
  handStatus: 'out',
  bet: 0,
  contribution: 0,
  actedAtBet: null,
  lastAction: null,
  shownCards: null,
} satisfies Partial<Seat>;

function setSeat(table: PublicTable, seatIndex: number, seat: Seat | null): PublicTable {
  return {...table, seats: table.seats.map((other, index) => (index === seatIndex ? seat : other))};
}

function patchSeat(table: PublicTable, seatIndex: number, changes: Partial<Seat>): PublicTable {
  return setSeat(table, seatIndex, {...requireSeat(table, seatIndex), ...changes});
}

function patchSeats(table: PublicTable, getChanges: (seat: Seat) => Partial<Seat>): PublicTable {
  return {...table, seats: table.seats.map(seat => seat && {...seat, ...getChanges(seat)})};
}

function patchHand(table: PublicTable, changes: Partial<Hand>): PublicTable {
  return {...table, hand: {...requireHand(table), ...changes}};
}

function addToStack(table: PublicTable, payment: {seatIndex: number; amount: number}): PublicTable {
  const {stack} = requireSeat(table, payment.seatIndex);
  return patchSeat(table, payment.seatIndex, {stack: stack + payment.amount});
}

function payIntoPot(
  table: PublicTable,
  seat: Seat,
  amount: number,
  changes: Partial<Seat>,
): PublicTable {
  const paid = patchSeat(table, seat.seatIndex, {
    stack: seat.stack - amount,
    contribution: seat.contribution + amount,
    handStatus: seat.stack === amount ? 'all_in' : 'playing',
    ...changes,
  });
  return patchHand(paid, {totalPot: requireHand(table).totalPot + amount});
}

function applySeatTaken(table: PublicTable, event: TableEventOf<'seatTaken'>): PublicTable {
  const {seatIndex, player, stack, owesBigBlind} = event;
  return setSeat(table, seatIndex, {
    ...player,
    ...NOT_DEALT_IN,
    seatIndex,
    stack,
    owesBigBlind,
    state: 'active',
    deadline: null,
  });
}

function applySeatReleased(table: PublicTable, event: TableEventOf<'seatReleased'>): PublicTable {
  const {contribution} = requireSeat(table, event.seatIndex);
  const released = setSeat(table, event.seatIndex, null);
  return table.hand && contribution > 0
    ? patchHand(released, {deadContributions: [...table.hand.deadContributions, contribution]})
    : released;
}

function applyHandStarted(table: PublicTable, event: TableEventOf<'handStarted'>): PublicTable {
  const hand: Hand = {
    number: event.handNumber,
    street: 'preflop',
    board: [],
    totalPot: 0,
    pots: [],
    // A short big blind still costs a full one to call.
    currentBet: table.settings.bigBlind,
    raiseStep: table.settings.bigBlind,
    blindShortfall: 0,
    deadContributions: [],
    aggressorIndex: null,
    turnCount: 0,
    turn: null,
    result: null,
  };
  return patchSeats({...table, buttonIndex: event.buttonIndex, hand}, seat =>
    event.seatIndexes.includes(seat.seatIndex) ? {handStatus: 'playing', owesBigBlind: false} : {},
  );
}

function applyForcedBet(table: PublicTable, event: TableEventOf<'forcedBetPosted'>): PublicTable {
  const {betType, amount} = event;
  const seat = requireSeat(table, event.seatIndex);
  if (betType === 'ante') {
    return payIntoPot(table, seat, amount, {});
  }
  const fullBlind = betType === 'big_blind' ? table.settings.bigBlind : table.settings.smallBlind;
  const posted = payIntoPot(table, seat, amount, {bet: amount, lastAction: betType});
  return patchHand(posted, {
    blindShortfall: requireHand(table).blindShortfall + fullBlind - amount,
  });
}

function applyPlayerActed(table: PublicTable, event: TableEventOf<'playerActed'>): PublicTable {
  const {seatIndex, action, amount} = event;
  if (action === 'fold') {
    const folded = patchSeat(table, seatIndex, {handStatus: 'folded', lastAction: action});
    return patchHand(folded, {turn: null});
  }
  const hand = requireHand(table);
  const seat = requireSeat(table, seatIndex);
  const bet = seat.bet + amount;
  const currentBet = Math.max(hand.currentBet, bet);
  const paid = payIntoPot(table, seat, amount, {bet, actedAtBet: currentBet, lastAction: action});
  return patchHand(paid, {
    currentBet,
    // A short all-in lifts the current bet but not the step.
    raiseStep: Math.max(hand.raiseStep, currentBet - hand.currentBet),
    aggressorIndex: currentBet > hand.currentBet ? seatIndex : hand.aggressorIndex,
    turn: null,
  });
}

function applyBetReturned(table: PublicTable, event: TableEventOf<'betReturned'>): PublicTable {
  const {seatIndex, amount} = event;
  const seat = requireSeat(table, seatIndex);
  const returned = patchSeat(table, seatIndex, {
    stack: seat.stack + amount,
    contribution: seat.contribution - amount,
    // The amount can include part of an ante, which is not in `bet`.
    bet: Math.max(0, seat.bet - amount),
    handStatus: 'playing',
  });
  return patchHand(returned, {totalPot: requireHand(table).totalPot - amount});
}

function applyBoardDealt(table: PublicTable, event: TableEventOf<'boardDealt'>): PublicTable {
  const dealt = patchHand(table, {
    street: event.street,
    board: [...requireHand(table).board, ...event.cards],
    raiseStep: table.settings.bigBlind,
    aggressorIndex: null,
  });
  return patchSeats(dealt, seat => ({
    actedAtBet: null,
    lastAction: seat.lastAction === 'fold' ? 'fold' : null,
  }));
}

function applyHandEnded(table: PublicTable, {pots}: TableEventOf<'handEnded'>): PublicTable {
  const ended = patchHand(table, {result: {pots, presentedPotIndex: pots.length - 1}});
  return pots.flatMap(pot => pot.winners).reduce(addToStack, ended);
}

function applyPotPresented(table: PublicTable, event: TableEventOf<'potPresented'>): PublicTable {
  const {result} = requireHand(table);
  return patchHand(table, {result: result && {...result, presentedPotIndex: event.potIndex}});
}

/**
 * The only code that changes a public table. The server runs it on its own state too, so a
 * snapshot with its events applied always equals the next snapshot.
 */
export function applyEvent(table: PublicTable, event: TableEvent): PublicTable {
  switch (event.type) {
    case 'seatTaken':
      return applySeatTaken(table, event);
    case 'seatChanged':
      return patchSeat(table, event.seatIndex, event.changes);
    case 'seatReleased':
      return applySeatReleased(table, event);
    case 'chipsAdded':
      return addToStack(table, event);
    case 'handStarted':
      return applyHandStarted(table, event);
    case 'forcedBetPosted':
      return applyForcedBet(table, event);
    case 'turnStarted':
    case 'turnExtended':
      return patchHand(table, {turn: event.turn, turnCount: event.turn.number});
    case 'playerActed':
      return applyPlayerActed(table, event);
    case 'betReturned':
      return applyBetReturned(table, event);
    case 'betsCollected':
      return patchSeats(patchHand(table, {pots: event.pots, currentBet: 0}), () => ({bet: 0}));
    case 'boardDealt':
      return applyBoardDealt(table, event);
    case 'cardsShown':
      return patchSeat(table, event.seatIndex, {shownCards: event.cards});
    case 'cardsMucked':
      return patchSeat(table, event.seatIndex, {handStatus: 'mucked'});
    case 'handEnded':
      return applyHandEnded(table, event);
    case 'potPresented':
      return applyPotPresented(table, event);
    case 'handCleared':
      return patchSeats({...table, hand: null}, () => NOT_DEALT_IN);
    case 'stakesChanged':
      return {...table, settings: {...table.settings, ...event.stakes}};
    case 'statusChanged':
      return {...table, status: event.status};
  }
}
