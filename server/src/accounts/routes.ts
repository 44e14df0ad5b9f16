import {accountRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import {RATE_LIMITS} from '../http/limits';
import type {Router} from '../http/router';
import {refreshSeatedProfile} from '../tables/userSeats';
import {createAuthSession, revokeAuthSession} from './authSessions';
import {deleteAccount} from './deleteAccount';
import {consumeSignInCode, sendSignInCode} from './signInCodes';
import {listSoleManagedClubs} from './soleManagedClubs';
import {saveProfile} from './users';

export function registerAccountRoutes(router: Router, context: Context): void {
  router.add(accountRoutes.sendCode, ({body}) => sendSignInCode(context, body), {
    rateLimit: RATE_LIMITS.signIn,
  });

  router.add(
    accountRoutes.signIn,
    async ({body}) => {
      await consumeSignInCode(context, body.email, body.code);
      return createAuthSession(context, body.email);
    },
    {rateLimit: RATE_LIMITS.signIn},
  );

  router.add(accountRoutes.signOut, ({user}) => revokeAuthSession(context, user.authSessionId));

  router.add(accountRoutes.getUser, async ({user}) => user);

  router.add(accountRoutes.saveProfile, ({user, body}) =>
    runTransaction(context, async transaction => {
      const savedUser = await saveProfile(transaction, user.id, body);
      await refreshSeatedProfile(transaction, user.id);
      return savedUser;
    }),
  );

  router.add(accountRoutes.listSoleManagedClubs, ({user}) =>
    listSoleManagedClubs(context, user.id),
  );

  router.add(accountRoutes.deleteUser, ({user}) =>
    runTransaction(context, transaction => deleteAccount(transaction, user)),
  );
}
