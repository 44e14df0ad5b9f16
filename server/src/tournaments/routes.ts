import {tournamentRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import type {Router} from '../http/router';
import {registerEntrant, unregisterEntrant} from './registration';
import {getTournament, listEntrants, listRegistrations} from './tournamentQueries';

export function registerTournamentRoutes(router: Router, context: Context): void {
  router.add(tournamentRoutes.get, ({user, params}) =>
    getTournament(context, {...params, userId: user.id}),
  );

  router.add(tournamentRoutes.listEntrants, ({user, params, query}) =>
    listEntrants(context, {...params, ...query, userId: user.id}),
  );

  router.add(tournamentRoutes.register, async ({user, params, body}) => {
    const entryKey = {...params, userId: user.id};
    await runTransaction(context, transaction =>
      registerEntrant(transaction, {...entryKey, ...body}),
    );
    return getTournament(context, entryKey);
  });

  router.add(tournamentRoutes.unregister, async ({user, params}) => {
    const entryKey = {...params, userId: user.id};
    await runTransaction(context, transaction => unregisterEntrant(transaction, entryKey, user.id));
    return getTournament(context, entryKey);
  });

  router.add(tournamentRoutes.listRegistrations, ({user, query}) =>
    listRegistrations(context, {...query, userId: user.id}),
  );
}
