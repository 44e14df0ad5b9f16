import type {Decision} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {fetchPayment, markRefunded, resolvePayment} from '../services/payments';
import {invalidateResources} from '../services/queryClient';

/** A refusal means that another manager answered first, so it refreshes too. */
function refreshPayments(): Promise<void> {
  return invalidateResources('bookings', 'requests');
}

export function usePayment(paymentId: string) {
  return useQuery({
    queryKey: ['bookings', 'payment', paymentId],
    queryFn: () => fetchPayment(paymentId),
  });
}

export function useResolvePayment(paymentId: string) {
  return useMutation({
    mutationFn: (decision: Decision) => resolvePayment(paymentId, decision),
    onSettled: refreshPayments,
  });
}

export function useMarkRefunded() {
  return useMutation({mutationFn: markRefunded, onSettled: refreshPayments});
}
