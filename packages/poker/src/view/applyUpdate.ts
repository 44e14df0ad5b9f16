import {applyEvent} from './applyEvent';
import type {TableEvent} from './events';
import type {PrivateView, TableView} from './table';

/** One committed step, as one viewer sees it. A private change leaves the version as it was. */
export interface TableUpdate {
  baseVersion: number;
  version: number;
  events: TableEvent[];
  /** Present only when the viewer's private view changed. */
  me?: PrivateView | null;
}

/**
 * Returns the next view, `view` itself if it already includes `update`, or null if an update was
 * missed and the viewer needs a snapshot.
 */
export function applyUpdate(view: TableView, update: TableUpdate): TableView | null {
  if (update.baseVersion !== view.version) {
    const isIncluded = update.events.length > 0 && update.version <= view.version;
    return isIncluded ? view : null;
  }
  return {
    ...update.events.reduce(applyEvent, view),
    version: update.version,
    me: update.me === undefined ? view.me : update.me,
  };
}
