import type {LiveTable} from '../../../src/store/tables';
import type {TableDriver} from '../TableDriver';

/** The store entry of the player in seat 0 of `driver`. The table's name is also its id. */
export function createLiveTable(driver: TableDriver, name = 'Main'): LiveTable {
  return {
    info: {id: name, name, eventId: name, club: {id: 'club', name: 'River Room', logoUrl: null}},
    view: driver.getView('p0'),
    lastEvents: [],
    isStale: false,
    typedAmount: null,
    typedPurchaseAmount: null,
    pendingIntent: null,
    isPurchasePending: false,
    endedSession: null,
  };
}
