export const POKER_GAMES = ['holdem', 'omaha4', 'omaha5', 'omaha6'] as const;
export type PokerGame = (typeof POKER_GAMES)[number];

interface GameRules {
  holeCardCount: number;
  maxSeats: number;
  isPotLimit: boolean;
}

export const MIN_SEATS = 2;
export const FLOP_SIZE = 3;
export const BOARD_SIZE = 5;

export const GAME_RULES: Record<PokerGame, GameRules> = {
  holdem: {holeCardCount: 2, maxSeats: 9, isPotLimit: false},
  omaha4: {holeCardCount: 4, maxSeats: 9, isPotLimit: true},
  omaha5: {holeCardCount: 5, maxSeats: 9, isPotLimit: true},
  // An eighth hand of six cards would leave only four for the board.
  omaha6: {holeCardCount: 6, maxSeats: 7, isPotLimit: true},
};
