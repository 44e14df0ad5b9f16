import {requireSeat} from '../view/seats';
import type {Stakes} from '../view/table';
import type {TableCommandOf} from './commands';
import type {DealtPlayer} from './handRecord';
import {releaseSeat, startSittingOut, takeSeat} from './seating';
import {getPlayerSeat, isCashTable, type Step} from './step';

function requireTournamentTable(step: Step): void {
  if (isCashTable(step)) {
    throw new Error('Entrant commands need settings.mode "tournament", received "cash"');
  }
}

export function seatEntrant(step: Step, command: TableCommandOf<'seatEntrant'>): void {
  requireTournamentTable(step);
  takeSeat(step, command, command.stack);
  if (command.isSittingOut) {
    startSittingOut(step, command.player.userId);
  }
}

export function unseatEntrant(step: Step, userId: string): void {
  requireTournamentTable(step);
  if (getPlayerSeat(step, userId).handStatus !== 'out') {
    throw new Error(`userId ${userId} is dealt in: entrants move only between hands`);
  }
  releaseSeat(step, userId, 'moved');
}

/** Takes effect from the next deal. The level that the table is already at causes no event. */
export function setNextStakes({state}: Step, stakes: Stakes): void {
  state.nextStakes = stakes.bigBlind === state.table.settings.bigBlind ? null : stakes;
}

export function eliminateEntrants(step: Step, dealtPlayers: DealtPlayer[]): void {
  const eliminations = dealtPlayers
    .filter(({seatIndex}) => requireSeat(step.state.table, seatIndex).stack === 0)
    .map(({userId, startingStack}) => ({userId, startingStack}));
  for (const {userId} of eliminations) {
    releaseSeat(step, userId, 'eliminated');
  }
  step.effects.push({type: 'tournamentHandSettled', eliminations});
}
