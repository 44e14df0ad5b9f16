import type {Card} from './cards';
import type {PokerGame} from './games';
import {describeScore, type HandDescription, scoreHand} from './handStrength';

export interface BestHand extends HandDescription {
  score: number;
  /** Before the flop, only the best two hole cards. */
  bestFive: Card[];
}

function listCombinations(cards: readonly Card[], size: number): Card[][] {
  const combinations: Card[][] = [];
  const chosen: Card[] = [];

  function chooseFrom(index: number): void {
    const card = cards[index];
    if (chosen.length === size) {
      combinations.push([...chosen]);
    } else if (card) {
      chosen.push(card);
      chooseFrom(index + 1);
      chosen.pop();
      chooseFrom(index + 1);
    }
  }

  chooseFrom(0);
  return combinations;
}

function listCandidates(game: PokerGame, holeCards: readonly Card[], board: readonly Card[]) {
  if (board.length === 0) {
    return listCombinations(holeCards, 2);
  }
  if (game === 'holdem') {
    return listCombinations([...board, ...holeCards], 5);
  }
  // Omaha uses exactly two hole cards and three board cards.
  const boardTriples = listCombinations(board, 3);
  return listCombinations(holeCards, 2).flatMap(pair =>
    boardTriples.map(triple => [...pair, ...triple]),
  );
}

/** `board` holds 0, 3, 4 or 5 cards, and `holeCards` at least 2. */
export function findBestHand(
  game: PokerGame,
  holeCards: readonly Card[],
  board: readonly Card[],
): BestHand {
  let score = 0;
  let bestFive: Card[] = [];
  for (const candidate of listCandidates(game, holeCards, board)) {
    const candidateScore = scoreHand(candidate);
    if (candidateScore > score) {
      score = candidateScore;
      bestFive = candidate;
    }
  }
  return {...describeScore(score), score, bestFive};
}
