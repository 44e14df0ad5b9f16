import type {Card} from '../cards/cards';
import type {TableUpdate} from '../view/applyUpdate';
import type {PrivateView, TableView} from '../view/table';
import type {Transition} from './applyCommands';
import type {RecordedPlayer} from './handRecord';
import type {TableState} from './state';

// Everything that a viewer receives passes through this file. A null `viewerId` is any watcher.

function getPrivateView(state: TableState, viewerId: string | null): PrivateView | null {
  return viewerId === null ? null : (state.players[viewerId]?.view ?? null);
}

function hasPrivateChange({previousState, state}: Transition, viewerId: string | null): boolean {
  return getPrivateView(previousState, viewerId) !== getPrivateView(state, viewerId);
}

export function getView(state: TableState, viewerId: string | null): TableView {
  return {...state.table, me: getPrivateView(state, viewerId)};
}

export function getUpdate(transition: Transition, viewerId: string | null): TableUpdate {
  const {previousState, state, events} = transition;
  const update = {baseVersion: previousState.table.version, version: state.table.version, events};
  return hasPrivateChange(transition, viewerId)
    ? {...update, me: getPrivateView(state, viewerId)}
    : update;
}

/** Lists the users whose update differs from a watcher's. */
export function listPrivateRecipients(transition: Transition): string[] {
  const {previousState, state} = transition;
  const userIds = new Set([...Object.keys(previousState.players), ...Object.keys(state.players)]);
  return [...userIds].filter(userId => hasPrivateChange(transition, userId));
}

/** Folded and mucked cards stay hidden after the hand too. */
export function getVisibleCards(player: RecordedPlayer, viewerId: string): Card[] | null {
  return player.hasShown || player.userId === viewerId ? player.cards : null;
}
