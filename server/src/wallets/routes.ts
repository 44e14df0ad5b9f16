import {walletRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import type {Router} from '../http/router';
import {createChipRequest, resolveChipRequest} from './chipRequests';
import {listWalletEntries, listWallets} from './walletQueries';

export function registerWalletRoutes(router: Router, context: Context): void {
  router.add(walletRoutes.list, ({user}) => listWallets(context, user.id));

  router.add(walletRoutes.listEntries, ({user, params, query}) =>
    listWalletEntries(context, {...params, ...query, userId: user.id}),
  );

  router.add(walletRoutes.requestChips, ({user, params, body}) =>
    runTransaction(context, transaction =>
      createChipRequest(transaction, {...params, ...body, userId: user.id}),
    ),
  );

  router.add(walletRoutes.resolveChipRequest, ({user, params, body}) =>
    runTransaction(context, transaction =>
      resolveChipRequest(transaction, {...params, ...body, managerId: user.id}),
    ),
  );
}
