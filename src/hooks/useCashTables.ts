import type {OpenTableInput} from '@feltside/contract';
import {useMutation} from '@tanstack/react-query';
import {closeCashTable, openCashTable} from '../services/cashTables';
import {invalidateResources} from '../services/queryClient';

export function useOpenCashTable(clubId: string, tableId: string) {
  return useMutation({
    mutationFn: (table: OpenTableInput) => openCashTable(clubId, tableId, table),
    onSuccess: () => invalidateResources('tables'),
  });
}

export function useCloseCashTable() {
  return useMutation({mutationFn: closeCashTable, onSuccess: () => invalidateResources('tables')});
}
