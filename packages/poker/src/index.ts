export * from './cards/bestHand';
export * from './cards/cards';
export * from './cards/games';
export * from './cards/handStrength';

export * from './view/applyUpdate';
export * from './view/betSizing';
export {getLegalActions, type LegalActions, listPreActions, type RaiseRange} from './view/betting';
export type * from './view/events';
export * from './view/limits';
export {countSeatChips, getMySeat, hasLiveHand, isMyTurn, listSeats} from './view/seats';
export * from './view/table';

export * from './machine/applyCommands';
export {getNextLineup} from './machine/blinds';
export type {TableCommand, TableCommandOf} from './machine/commands';
export type * from './machine/effects';
export type * from './machine/handRecord';
export * from './machine/ruleError';
export {createTableState, getNextDeadline, type TableState} from './machine/state';
export type {CommandContext} from './machine/step';
export * from './machine/visibility';

export * from './tournament/balancing';
export * from './tournament/levels';
export * from './tournament/places';
export {listPrizes, MIN_ENTRANTS, type PrizeBand} from './tournament/prizes';
export * from './tournament/seatDraw';
