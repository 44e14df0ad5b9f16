import {
  findBestHand,
  getLegalActions,
  getRank,
  getSuit,
  describeScore,
  HAND_CATEGORIES,
  listRaisePresets,
  RANKS,
  scoreHand,
  type Card,
  type PlayerAction,
  type PokerGame,
  type TableView,
} from '@feltside/poker';

// Strengths are rough guesses from 0 to 1. They only need to make the play look plausible.

const RAISE_STRENGTH = 0.78;
const BET_STRENGTH = 0.55;
const BLUFF_PROBABILITY = 0.12;
/** Indexed by how many categories the hole cards lift the hand above the board alone. */
const STRENGTH_BY_IMPROVEMENT = [0.22, 0.55, 0.74, 0.82, 0.86, 0.9];

function estimatePreflopStrength(game: PokerGame, cards: Card[]): number {
  const {category, bestFive: bestTwo} = findBestHand(game, cards, []);
  const rankSum = bestTwo.reduce((sum, card) => sum + RANKS.indexOf(getRank(card)), 0);
  const pairBonus = category === 'one_pair' ? 0.3 : 0;
  const suitedBonus = new Set(bestTwo.map(getSuit)).size === 1 ? 0.07 : 0;
  return 0.22 + rankSum / 48 + pairBonus + suitedBonus;
}

function estimatePostflopStrength(game: PokerGame, cards: Card[], board: Card[]): number {
  const improvement =
    HAND_CATEGORIES.indexOf(findBestHand(game, cards, board).category) -
    HAND_CATEGORIES.indexOf(describeScore(scoreHand(board)).category);
  const extraCardDiscount = 0.03 * (cards.length - 2);
  return (STRENGTH_BY_IMPROVEMENT[Math.max(0, improvement)] ?? 0.95) - extraCardDiscount;
}

function chooseRaise(view: TableView): PlayerAction | null {
  const presets = listRaisePresets(view).filter(({name}) => name !== 'third' && name !== 'all_in');
  const preset = presets[Math.floor(Math.random() * presets.length)];
  return preset ? {type: 'raise', to: preset.to} : null;
}

/** Returns null unless it is the viewer's turn. */
export function chooseAction(view: TableView): PlayerAction | null {
  const {hand, me, settings} = view;
  const legal = getLegalActions(view);
  if (!legal || !hand || !me) {
    return null;
  }
  const estimate =
    hand.street === 'preflop'
      ? estimatePreflopStrength(settings.game, me.cards)
      : estimatePostflopStrength(settings.game, me.cards, hand.board);
  const strength = estimate + (Math.random() - 0.5) * 0.3;

  if (legal.callAmount === 0) {
    const isBetting = strength > BET_STRENGTH || Math.random() < BLUFF_PROBABILITY;
    return (isBetting && chooseRaise(view)) || {type: 'check'};
  }
  // Each big blind to call asks for a slightly stronger hand.
  const pressure = Math.min(0.2, legal.callAmount / settings.bigBlind / 150);
  if (strength > RAISE_STRENGTH + pressure) {
    return chooseRaise(view) ?? {type: 'call'};
  }
  const potOdds = legal.callAmount / (hand.totalPot + legal.callAmount);
  return {type: strength > potOdds + pressure + 0.08 ? 'call' : 'fold'};
}
