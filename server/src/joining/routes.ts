import {joinRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import {RATE_LIMITS} from '../http/limits';
import type {Router} from '../http/router';
import {joinClub} from './joinClub';
import {resolveJoinRequest} from './resolveJoinRequest';

export function registerJoinRoutes(router: Router, context: Context): void {
  router.add(
    joinRoutes.join,
    ({user, params, body}) =>
      runTransaction(context, transaction =>
        joinClub(transaction, {...params, ...body, userId: user.id}),
      ),
    {rateLimit: RATE_LIMITS.inviteLookup},
  );

  router.add(joinRoutes.resolveRequest, ({user, params, body}) =>
    runTransaction(context, transaction =>
      resolveJoinRequest(transaction, {...params, ...body, managerId: user.id}),
    ),
  );
}
