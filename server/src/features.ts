import type {FastifyInstance} from 'fastify';
import {deleteExpiredAuthSessions} from './accounts/authSessions';
import {registerAccountRoutes} from './accounts/routes';
import {deleteExpiredSignInCodes} from './accounts/signInCodes';
import {expireBookings} from './bookings/cancellations';
import {registerBookingRoutes} from './bookings/routes';
import {HOUR_MS, SECOND_MS} from './clock';
import {registerConsoleRoutes} from './console/routes';
import type {Context} from './context';
import {registerDirectoryRoutes} from './directory/routes';
import {advanceLiveEvents} from './events/advanceLiveEvents';
import {createRouter} from './http/router';
import {registerSystemRoutes} from './http/systemRoutes';
import {deleteUnusedImages} from './images/deleteUnusedImages';
import {registerImageRoutes} from './images/routes';
import {registerPaymentRoutes} from './payments/routes';
import {registerReviewRoutes} from './reviews/routes';
import {registerInviteRoutes} from './invites/routes';
import {registerJoinRoutes} from './joining/routes';
import {registerNotificationRoutes} from './notifications/routes';
import {registerRequestRoutes} from './requests/routes';
import {createSocketPolls} from './realtime/socketPolls';
import type {SweepTask} from './sweeper';
import {createDeadlineSweep} from './tables/deadlineSweep';
import {createRepairPolls} from './tables/repairPolls';
import {registerTableRoutes} from './tables/routes';
import {registerTournamentRoutes} from './tournaments/routes';
import {startDueTournaments} from './tournaments/startTournament';
import {registerWalletRoutes} from './wallets/routes';

export function registerRoutes(app: FastifyInstance, context: Context): void {
  const router = createRouter(app, context);
  registerSystemRoutes(app, router, context);
  registerAccountRoutes(router, context);
  registerImageRoutes(app, router, context);
  registerDirectoryRoutes(router, context);
  registerReviewRoutes(router, context);
  registerInviteRoutes(router, context);
  registerJoinRoutes(router, context);
  registerRequestRoutes(router, context);
  registerNotificationRoutes(router, context);
  registerWalletRoutes(router, context);
  registerBookingRoutes(router, context);
  registerPaymentRoutes(router, context);
  registerConsoleRoutes(router, context);
  registerTableRoutes(router, context);
  registerTournamentRoutes(router, context);
}

export function createSweepTasks(context: Context): SweepTask[] {
  return [
    {name: 'tournament starts', run: () => startDueTournaments(context)},
    createDeadlineSweep(context),
    ...createRepairPolls(context),
    ...createSocketPolls(context),
    {name: 'booking expiry', run: () => expireBookings(context)},
    {name: 'live events', intervalMs: 10 * SECOND_MS, run: () => advanceLiveEvents(context)},
    {name: 'auth sessions', intervalMs: HOUR_MS, run: () => deleteExpiredAuthSessions(context)},
    {name: 'sign-in codes', intervalMs: HOUR_MS, run: () => deleteExpiredSignInCodes(context)},
    {name: 'unused images', intervalMs: HOUR_MS, run: () => deleteUnusedImages(context)},
  ];
}
