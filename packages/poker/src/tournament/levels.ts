import type {Stakes} from '../view/table';

/** Small blinds, in units of the first level's. After these, each decade repeats DECADE_STEPS. */
const OPENING_STEPS = [1, 2, 3, 4, 6, 8];
const DECADE_STEPS = [10, 15, 20, 30, 40, 60, 80];
const DECADE_COUNT = 6;

const LADDER = [
  ...OPENING_STEPS,
  ...Array.from({length: DECADE_COUNT}, (_value, decade) =>
    DECADE_STEPS.map(step => step * 10 ** decade),
  ).flat(),
];

const STARTING_STACK_SMALL_BLINDS = 200;
const MINUTE_MS = 60_000;

interface BlindSchedule {
  /** Epoch milliseconds. */
  startedAt: number;
  levelMinutes: number;
  levels: Stakes[];
}

export interface Level {
  /** Counts from 1. */
  number: number;
  stakes: Stakes;
  /** Null for the last level, which lasts to the end. */
  endsAt: number | null;
}

/** The largest of 1, 2, 5, 10, 20, 25, 50, 100, ... that leaves a stack of 100 big blinds. */
function getFirstSmallBlind(startingStack: number): number {
  const limit = Math.max(1, Math.floor(startingStack / STARTING_STACK_SMALL_BLINDS));
  const magnitude = 10 ** (String(limit).length - 1);
  const candidates = [1, 2, 2.5, 5].map(factor => factor * magnitude);
  return Math.max(...candidates.filter(blind => Number.isInteger(blind) && blind <= limit));
}

/** Ends with the first big blind that covers every chip in play, which forces a finish. */
export function listLevels(startingStack: number, entrantCount: number): Stakes[] {
  const unit = getFirstSmallBlind(startingStack);
  const levels: Stakes[] = [];
  for (const step of LADDER) {
    const bigBlind = 2 * step * unit;
    levels.push({smallBlind: step * unit, bigBlind, ante: 0});
    if (bigBlind >= startingStack * entrantCount) {
      break;
    }
  }
  return levels;
}

export function getLevelAt({startedAt, levelMinutes, levels}: BlindSchedule, now: number): Level {
  const levelMs = levelMinutes * MINUTE_MS;
  const number = Math.min(levels.length, Math.floor(Math.max(0, now - startedAt) / levelMs) + 1);
  const stakes = levels[number - 1];
  if (!stakes) {
    throw new RangeError('schedule.levels is empty');
  }
  return {number, stakes, endsAt: number < levels.length ? startedAt + number * levelMs : null};
}
