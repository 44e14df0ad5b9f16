import {requireHand, requireSeat} from '../view/seats';
import type {AwardedPot} from '../view/table';
import type {DealtPlayer, HandRecord, LoggedAction, RecordedPlayer} from './handRecord';
import {sumAmounts} from './pots';
import {requireDeal, type TableState} from './state';
import type {Step} from './step';

/** Call this after the action's event has been emitted. */
export function logAction(
  step: Step,
  {seatIndex, type, amount}: Pick<LoggedAction, 'seatIndex' | 'type' | 'amount'>,
): void {
  const deal = requireDeal(step.state);
  const {street} = requireHand(step.state.table);
  const seat = requireSeat(step.state.table, seatIndex);
  const logged = {
    seatIndex,
    type,
    amount,
    street,
    to: seat.bet,
    isAllIn: seat.handStatus === 'all_in',
  };
  step.state.deal = {...deal, actions: [...deal.actions, logged]};
}

function buildRecordedPlayer(state: TableState, player: DealtPlayer): RecordedPlayer {
  const hasLeft = state.players[player.userId]?.view.sessionId !== player.sessionId;
  if (hasLeft) {
    const actions = requireDeal(state).actions.filter(
      action => action.seatIndex === player.seatIndex,
    );
    return {...player, net: 0 - sumAmounts(actions), hasShown: false};
  }
  const seat = requireSeat(state.table, player.seatIndex);
  return {...player, net: seat.stack - player.startingStack, hasShown: seat.shownCards !== null};
}

export function buildHandRecord({state, now}: Step, pots: AwardedPot[]): HandRecord {
  const {game, smallBlind, bigBlind, ante} = state.table.settings;
  const {number, board} = requireHand(state.table);
  const {startedAt, players, actions} = requireDeal(state);
  return {
    number,
    game,
    smallBlind,
    bigBlind,
    ante,
    buttonIndex: state.table.buttonIndex,
    startedAt,
    endedAt: now,
    board,
    players: players.map(player => buildRecordedPlayer(state, player)),
    actions,
    pots,
  };
}
