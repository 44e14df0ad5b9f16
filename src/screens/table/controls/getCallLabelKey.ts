import {getMySeat, type TableView} from '@feltside/poker';

/** A call that takes the whole stack says so. */
export function getCallLabelKey(view: TableView, callAmount: number) {
  return callAmount === getMySeat(view)?.stack ? 'bet.callAllIn' : 'bet.call';
}
