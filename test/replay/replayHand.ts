import assert from 'node:assert/strict';
import type {Card, PokerGame, Stakes} from '@feltside/poker';
import {stackDeck} from '../support/stackedDeck';
import {TableDriver} from '../support/TableDriver';

type RecordedAction = ({type: 'fold' | 'check' | 'call'} | {type: 'raise'; to: number}) & {
  seat: number;
  legal: {call: number; minRaiseTo: number | null; maxRaiseTo: number | null};
};

export interface HandLine extends Stakes {
  id: string;
  game: PokerGame;
  stacks: number[];
  button: number;
  holeCards: Card[][];
  board: Card[];
  actions: RecordedAction[];
  finalStacks: number[];
}

/** Plays the hand at a tournament table, which accepts any stack. Throws on a difference. */
export function replayHand(line: HandLine): void {
  const {game, smallBlind, bigBlind, ante, stacks} = line;
  const driver = new TableDriver(
    {mode: 'tournament', game, smallBlind, bigBlind, ante, maxSeats: stacks.length},
    line.button,
  );
  driver.deck = stackDeck({holeCards: line.holeCards.flat(), board: line.board.join(' ')});
  stacks.forEach((stack, seatIndex) => driver.sit(seatIndex, stack));
  driver.advanceToDeadline();

  line.actions.forEach((action, actionIndex) => {
    const legal = driver.legalActions;
    assert.deepEqual(
      {
        actionIndex,
        seat: driver.hand?.turn?.seatIndex,
        call: legal?.callAmount,
        minRaiseTo: legal?.raise?.minTo ?? null,
        maxRaiseTo: legal?.raise?.maxTo ?? null,
      },
      {actionIndex, seat: action.seat, ...action.legal},
    );
    driver.play(action.type === 'raise' ? action.to : action.type);
  });

  assert.equal(driver.hand?.turn, null, 'A turn is still running after the last action');
  driver.playToResult();
  assert.deepEqual(
    {board: driver.hand?.board, finalStacks: driver.stacks},
    {board: line.board, finalStacks: line.finalStacks},
  );
}
