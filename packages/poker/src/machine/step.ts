import type {Card} from '../cards/cards';
import {applyEvent} from '../view/applyEvent';
import type {SeatChanges, TableEvent} from '../view/events';
import {requireSeat} from '../view/seats';
import type {PrivateView, Seat} from '../view/table';
import type {TableEffect} from './effects';
import {RuleError} from './ruleError';
import type {PlayerState, TableState} from './state';

export interface CommandContext {
  now: number;
  /** Hole cards are taken from the front, a whole hand at a time in seat order, then the board. */
  shuffleDeck: () => Card[];
}

/** The working copy of one command. Fields of `state` are replaced, never mutated in depth. */
export interface Step extends CommandContext {
  state: TableState;
  events: TableEvent[];
  effects: TableEffect[];
}

export function emitEvent(step: Step, event: TableEvent): void {
  step.state.table = applyEvent(step.state.table, event);
  step.events.push(event);
}

export function changeSeat(step: Step, {seatIndex}: Seat, changes: SeatChanges): void {
  emitEvent(step, {type: 'seatChanged', seatIndex, changes});
}

export function getPlayer(step: Pick<Step, 'state'>, userId: string): PlayerState {
  const player = step.state.players[userId];
  if (!player) {
    throw new RuleError('not_seated');
  }
  return player;
}

export function getPlayerSeat(step: Step, userId: string): Seat {
  return requireSeat(step.state.table, getPlayer(step, userId).view.seatIndex);
}

export function updatePlayer(step: Step, userId: string, changes: Partial<PlayerState>): void {
  step.state.players = {...step.state.players, [userId]: {...getPlayer(step, userId), ...changes}};
}

export function updatePrivateView(step: Step, userId: string, changes: Partial<PrivateView>): void {
  updatePlayer(step, userId, {view: {...getPlayer(step, userId).view, ...changes}});
}

export function isCashTable(step: Step): boolean {
  return step.state.table.settings.mode === 'cash';
}
