import {isDeepStrictEqual} from 'node:util';
import {listSeats} from '@feltside/poker';
import type {ReleaseProcess} from '../support/releaseProcess';
import type {AnsweredIntent, FaultPlayer} from './FaultPlayer';
import {getHandKey, type loadOutcome} from './outcome';
import {CHIPS_PER_CLUB} from './seedGames';

// Each function lists the violations of one guarantee.

type Outcome = Awaited<ReturnType<typeof loadOutcome>>;

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function isActionStored({handsByKey}: Outcome, {userId, intent}: AnsweredIntent) {
  const hand = handsByKey.get(getHandKey(intent.tableId, intent.handNumber));
  const {seatIndex, type, to} = hand?.turns[intent.turnNumber - 1] ?? {};
  const storedAction = type === 'bet' || type === 'raise' ? {type: 'raise', to} : {type};
  const actor = hand?.players.find(player => player.seatIndex === seatIndex);
  return actor?.userId === userId && isDeepStrictEqual(storedAction, intent.action);
}

export function listLostIntents(outcome: Outcome, answers: AnsweredIntent[]) {
  const requestIds = new Set(outcome.ledgerEntries.map(entry => entry.requestId));
  const isLost = (answer: AnsweredIntent) =>
    answer.intent.type === 'act'
      ? !isActionStored(outcome, answer)
      : ['sit', 'rebuy'].includes(answer.intent.type) && !requestIds.has(answer.intent.requestId);
  return answers
    .filter(answer => !answer.error && isLost(answer))
    .map(answer => JSON.stringify(answer));
}

/** Every hand that was dealt is stored or still running, with the cards that its players saw. */
export function listVoidedHands({tables, handsByKey}: Outcome, seenHands: string[]) {
  const missingKeys = tables
    .flatMap(({id, state}) =>
      Array.from({length: state.handCount}, (_value, index) => getHandKey(id, index + 1)),
    )
    .filter(key => !handsByKey.has(key));
  const redealtKeys = seenHands.flatMap(seenHand => {
    const [userId, tableId, handNumber, cards] = JSON.parse(seenHand);
    const key = getHandKey(tableId, handNumber);
    const stored = handsByKey.get(key)?.players.find(player => player.userId === userId);
    return isDeepStrictEqual(stored?.cards, cards) ? [] : key;
  });
  return [...missingKeys, ...redealtKeys];
}

/** A stored turn that no accepted intent explains was played by the timer. */
export function listTimeouts(outcome: Outcome, answers: AnsweredIntent[]) {
  const answersByTurn = new Map(
    answers.map(answer => {
      const {tableId, handNumber, turnNumber} = answer.intent;
      return [`${getHandKey(tableId, handNumber)} turn ${turnNumber}`, answer];
    }),
  );
  // A retry gets `not_seated` if the tournament has since moved or eliminated the player.
  const isAccepted = (answer?: AnsweredIntent) =>
    answer && [null, 'not_seated'].includes(answer.error) && isActionStored(outcome, answer);
  return [...outcome.handsByKey]
    .flatMap(([key, {turns}]) => turns.map((_turn, index) => `${key} turn ${index + 1}`))
    .filter(turn => !isAccepted(answersByTurn.get(turn)))
    .map(turn => `${turn}, with the intent ${JSON.stringify(answersByTurn.get(turn))}`);
}

function countTableChips({state: {table}}: Outcome['tables'][number]) {
  const pot = table.hand && !table.hand.result ? table.hand.totalPot : 0;
  return pot + sumValues(listSeats(table).map(seat => seat.stack));
}

/** Expects the tournament to have paid out its prize pool. */
export function listChipDiscrepancies({tables, wallets, ledgerEntries}: Outcome) {
  const clubErrors = [...new Set(wallets.map(wallet => wallet.clubId))].flatMap(clubId => {
    const total = sumValues([
      ...wallets.filter(wallet => wallet.clubId === clubId).map(wallet => wallet.balance),
      ...tables
        .filter(table => table.clubId === clubId && table.mode === 'cash')
        .map(countTableChips),
    ]);
    return total === CHIPS_PER_CLUB
      ? []
      : `Club ${clubId} holds ${total} of ${CHIPS_PER_CLUB} chips`;
  });
  const walletErrors = wallets.flatMap(({userId, balance}) => {
    const entries = ledgerEntries.filter(entry => entry.userId === userId);
    const total = sumValues(entries.map(entry => entry.amount));
    return total === balance ? [] : `User ${userId} has balance ${balance} and ledger ${total}`;
  });
  return [...clubErrors, ...walletErrors];
}

/** Call this after stopping the nodes with SIGTERM. SIGKILL leaves no exit code. */
export async function listCrashes(processes: ReleaseProcess[]) {
  const exitCodes = await Promise.all(processes.map(nodeProcess => nodeProcess.waitForExit()));
  return processes
    .filter((_process, index) => exitCodes[index])
    .map(nodeProcess => nodeProcess.getOutput().slice(-2000));
}

export function listLoggedSecrets(processes: ReleaseProcess[], players: FaultPlayer[]) {
  const quotedCard = /["'][2-9TJQKA][cdhs]\\*["']/;
  return processes
    .flatMap(nodeProcess => nodeProcess.getOutput().split('\n'))
    .filter(line => quotedCard.test(line) || players.some(({user}) => line.includes(user.token)));
}
