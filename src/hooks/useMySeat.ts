import type {Card} from '@feltside/poker';
import {useShallow} from 'zustand/react/shallow';
import {useTablesStore} from '../store/tables';
import {summarizeSeat, type SeatSummary} from '../utils/seatSummary';

export interface MySeat extends SeatSummary {
  tableName: string;
  cards: Card[];
}

/** Re-renders when the user's own seat changes, and not for the other players' actions. */
export function useMySeat(tableId: string): MySeat | null {
  return useTablesStore(
    useShallow(({tables}) => {
      const table = tables[tableId];
      const summary = table && summarizeSeat(table);
      return summary && table.view.me
        ? {...summary, tableName: table.info.name, cards: table.view.me.cards}
        : null;
    }),
  );
}
