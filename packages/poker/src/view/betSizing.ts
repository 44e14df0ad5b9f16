import {getLegalActions, getPotAfterCall, type RaiseRange} from './betting';
import {getMySeat, requireHand} from './seats';
import type {TableView} from './table';

const POT_FRACTIONS = [
  {name: 'third', numerator: 1, denominator: 3},
  {name: 'half', numerator: 1, denominator: 2},
  {name: 'two_thirds', numerator: 2, denominator: 3},
  {name: 'pot', numerator: 1, denominator: 1},
] as const;

export interface RaisePreset {
  name: (typeof POT_FRACTIONS)[number]['name'] | 'all_in';
  /** The player's total on this street. */
  to: number;
}

export function clampRaise(range: RaiseRange, to: number): number {
  return Math.min(Math.max(to, range.minTo), range.maxTo);
}

/** Empty when the viewer may not raise. All-in is left out when it would pass the pot limit. */
export function listRaisePresets(view: TableView): RaisePreset[] {
  const seat = getMySeat(view);
  const range = getLegalActions(view)?.raise;
  if (!seat || !range) {
    return [];
  }
  const {currentBet} = requireHand(view);
  const pot = getPotAfterCall(view, seat);
  const presets = POT_FRACTIONS.map(({name, numerator, denominator}) => ({
    name,
    to: clampRaise(range, currentBet + Math.floor((pot * numerator) / denominator)),
  }));
  return range.allInTo === range.maxTo
    ? [...presets, {name: 'all_in', to: range.allInTo}]
    : presets;
}

export type TypedRaise =
  {to: number; error: null} | {to: null; error: 'not_integer' | 'below_minimum'};

/** An amount above the stack or the pot limit becomes the maximum. One below the minimum fails. */
export function resolveTypedRaise(range: RaiseRange, amount: number): TypedRaise {
  if (!Number.isInteger(amount)) {
    return {to: null, error: 'not_integer'};
  }
  if (amount < range.minTo) {
    return {to: null, error: 'below_minimum'};
  }
  return {to: clampRaise(range, amount), error: null};
}
