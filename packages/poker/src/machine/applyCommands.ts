import type {TableEvent} from '../view/events';
import {addChips, buyIn, cancelTopUp, rebuyChips} from './buyIns';
import type {TableCommand} from './commands';
import {scheduleFirstDeal} from './dealing';
import type {TableEffect} from './effects';
import {seatEntrant, setNextStakes, unseatEntrant} from './entrants';
import {leaveTable, setSitOutNextHand, sitIn} from './presence';
import {updateProfile} from './seating';
import {closeTable} from './settlement';
import type {TableState} from './state';
import {type CommandContext, type Step, updatePrivateView} from './step';
import {expireDeadlines, resumeAfterOutage} from './timeouts';
import {grantExtraTime, setPreAction, submitAction} from './turns';

export interface Transition {
  previousState: TableState;
  /** The same object as `previousState` when the commands changed nothing. */
  state: TableState;
  events: TableEvent[];
  effects: TableEffect[];
}

function dispatchCommand(step: Step, command: TableCommand): void {
  switch (command.type) {
    case 'sit':
      return buyIn(step, command);
    case 'act':
      return submitAction(step, command);
    case 'requestExtraTime':
      return grantExtraTime(step, command);
    case 'setPreAction':
      return setPreAction(step, command);
    case 'setSitOutNextHand':
      return setSitOutNextHand(step, command.userId, command.isEnabled);
    case 'setPostBigBlind':
      return updatePrivateView(step, command.userId, {postsBigBlind: command.isEnabled});
    case 'sitIn':
      return sitIn(step, command.userId);
    case 'rebuy':
      return rebuyChips(step, command);
    case 'addChips':
      return addChips(step, command);
    case 'leave':
      return leaveTable(step, command.userId, 'left');
    case 'tick':
      return expireDeadlines(step);
    case 'resumeAfterOutage':
      return resumeAfterOutage(step);
    case 'close':
      return closeTable(step);
    case 'removePlayer':
      return leaveTable(step, command.userId, 'removed');
    case 'cancelTopUp':
      return cancelTopUp(step, command.userId);
    case 'updateProfile':
      return updateProfile(step, command.player);
    case 'seatEntrant':
      return seatEntrant(step, command);
    case 'unseatEntrant':
      return unseatEntrant(step, command.userId);
    case 'setStakes':
      return setNextStakes(step, command.stakes);
  }
}

function hasChanged(previous: TableState, next: TableState): boolean {
  const keys = Object.keys(next) as (keyof TableState)[];
  return keys.some(key => previous[key] !== next[key]);
}

/** The table's state machine. It never mutates `previousState`, and throws RuleError to refuse. */
export function applyCommands(
  previousState: TableState,
  commands: TableCommand[],
  {now, shuffleDeck}: CommandContext,
): Transition {
  const step: Step = {now, shuffleDeck, state: {...previousState}, events: [], effects: []};
  for (const command of commands) {
    dispatchCommand(step, command);
    scheduleFirstDeal(step);
  }

  const {state, events, effects} = step;
  if (events.length > 0) {
    state.table = {...state.table, version: state.table.version + 1};
  }
  return {
    previousState,
    state: hasChanged(previousState, state) ? state : previousState,
    events,
    effects,
  };
}
