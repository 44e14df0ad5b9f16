/* eslint no-bitwise: off -- Sets of ranks are 13-bit masks, so no lookup table is bundled. */
import {type Card, getRank, getSuit, type Rank, RANKS} from './cards';

/** In ascending order. */
export const HAND_CATEGORIES = [
  'high_card',
  'one_pair',
  'two_pair',
  'three_of_a_kind',
  'straight',
  'flush',
  'full_house',
  'four_of_a_kind',
  'straight_flush',
] as const;
export type HandCategory = (typeof HAND_CATEGORIES)[number];

export interface HandDescription {
  category: HandCategory;
  /**
   * The ranks that name the hand. Two pair has the higher pair and then the lower, a full house
   * the three of a kind and then the pair, and every other category a single rank.
   */
  ranks: Rank[];
}

const MASK_WIDTH = RANKS.length;
const FIVE_CONSECUTIVE_RANKS = 0b11111;
const WHEEL_RANKS = 0b1_0000_0000_1111;
const WHEEL_TOP_RANK = 0b1000;

function getRankBit(rank: Rank): number {
  return 1 << RANKS.indexOf(rank);
}

function getTopBit(mask: number): number {
  return 1 << (31 - Math.clz32(mask));
}

/** Returns the bit of the straight's top rank, or 0 if `ranks` is not a straight. */
function getStraightTop(ranks: number): number {
  if (ranks === WHEEL_RANKS) {
    return WHEEL_TOP_RANK;
  }
  const lowestBit = ranks & -ranks;
  return ranks === lowestBit * FIVE_CONSECUTIVE_RANKS ? getTopBit(ranks) : 0;
}

function packScore(category: HandCategory, primaryRanks: number, allRanks: number): number {
  const kickers = allRanks & ~primaryRanks;
  const categoryIndex = HAND_CATEGORIES.indexOf(category);
  return (((categoryIndex << MASK_WIDTH) | primaryRanks) << MASK_WIDTH) | kickers;
}

function isFlush(cards: readonly Card[]): boolean {
  const first = cards[0];
  return cards.length === 5 && !!first && cards.every(card => getSuit(card) === getSuit(first));
}

/** Scores one to five cards. The higher score wins, and equal scores tie. */
export function scoreHand(cards: readonly Card[]): number {
  let ranks = 0;
  let pairs = 0;
  let trips = 0;
  let quads = 0;
  for (const card of cards) {
    const bit = getRankBit(getRank(card));
    quads |= trips & bit;
    trips |= pairs & bit;
    pairs |= ranks & bit;
    ranks |= bit;
  }

  if (quads) {
    return packScore('four_of_a_kind', quads, ranks);
  }
  if (trips) {
    return packScore(pairs === trips ? 'three_of_a_kind' : 'full_house', trips, ranks);
  }
  if (pairs) {
    return packScore(pairs === getTopBit(pairs) ? 'one_pair' : 'two_pair', pairs, ranks);
  }
  const straightTop = getStraightTop(ranks);
  if (straightTop) {
    return packScore(isFlush(cards) ? 'straight_flush' : 'straight', straightTop, straightTop);
  }
  return packScore(isFlush(cards) ? 'flush' : 'high_card', getTopBit(ranks), ranks);
}

function listRanks(mask: number): Rank[] {
  return RANKS.filter(rank => mask & getRankBit(rank)).reverse();
}

export function describeScore(score: number): HandDescription {
  const category = HAND_CATEGORIES[score >> (2 * MASK_WIDTH)];
  if (!category) {
    throw new RangeError(`score ${score} was not produced by scoreHand`);
  }
  const primaryRanks = listRanks(score >> MASK_WIDTH);
  const ranks = category === 'full_house' ? [...primaryRanks, ...listRanks(score)] : primaryRanks;
  return {category, ranks};
}
