import {paymentRoutes, type Decision} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchPayment(paymentId: string) {
  return callRoute(paymentRoutes.get, {params: {paymentId}});
}

export function resolvePayment(paymentId: string, decision: Decision) {
  return callRoute(paymentRoutes.resolve, {params: {paymentId}, body: {decision}});
}

export function markRefunded(paymentId: string) {
  return callRoute(paymentRoutes.markRefunded, {params: {paymentId}});
}
