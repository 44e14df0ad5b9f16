import {paymentRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import type {Router} from '../http/router';
import {requireManagedPayment} from './paymentQueries';
import {markRefunded, resolvePayment} from './payments';

export function registerPaymentRoutes(router: Router, context: Context): void {
  router.add(paymentRoutes.get, ({user, params}) =>
    requireManagedPayment(context, params.paymentId, user.id),
  );

  router.add(paymentRoutes.resolve, async ({user, params: {paymentId}, body: {decision}}) => {
    await requireManagedPayment(context, paymentId, user.id);
    await runTransaction(context, transaction => resolvePayment(transaction, paymentId, decision));
    return requireManagedPayment(context, paymentId, user.id);
  });

  router.add(paymentRoutes.markRefunded, async ({user, params: {paymentId}}) => {
    await requireManagedPayment(context, paymentId, user.id);
    await runTransaction(context, transaction => markRefunded(transaction, paymentId));
  });
}
