import assert from 'node:assert/strict';
import {
  type Card,
  findBestHand,
  type HandCategory,
  type PokerGame,
  type Rank,
  RANKS,
  scoreHand,
  SUITS,
} from '@feltside/poker';

export interface ShowdownLine {
  id: string;
  game: PokerGame;
  holeCards: Card[];
  board: Card[];
  category: HandCategory;
  /** The hand's position among the 7,462 distinct five-card hands, from 1 for the weakest. */
  strength: number;
}

function listRankMultisets(ranks: readonly Rank[], size: number): Rank[][] {
  if (size === 0) {
    return [[]];
  }
  return ranks.flatMap((rank, index) =>
    listRankMultisets(ranks.slice(index), size - 1).map(rest => [rank, ...rest]),
  );
}

function buildStrengthsByScore(): Map<number, number> {
  const hands = listRankMultisets(RANKS, 5).flatMap(ranks => [
    ranks.map((rank, index) => `${rank}${SUITS[index % SUITS.length]}` as Card),
    ranks.map((rank): Card => `${rank}s`),
  ]);
  const scores = hands.filter(cards => new Set(cards).size === 5).map(scoreHand);
  return new Map(scores.sort((a, b) => a - b).map((score, index) => [score, index + 1]));
}

const STRENGTHS_BY_SCORE = buildStrengthsByScore();

/** Throws on a difference. */
export function replayShowdown(line: ShowdownLine): void {
  const {category, bestFive} = findBestHand(line.game, line.holeCards, line.board);
  assert.deepEqual(
    {category, strength: STRENGTHS_BY_SCORE.get(scoreHand(bestFive))},
    {category: line.category, strength: line.strength},
  );
}
