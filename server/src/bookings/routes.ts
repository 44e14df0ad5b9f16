import {bookingRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import type {Router} from '../http/router';
import {startPayment} from '../payments/payments';
import {findEventBooking, getBooking, listEventBookings, listUserBookings} from './bookingQueries';
import {cancelOwnBooking, revokeBooking} from './cancellations';
import {reserveSeat} from './reserveSeat';
import {assignSeat, clearSeat, drawSeats} from './seating';

export function registerBookingRoutes(router: Router, context: Context): void {
  router.add(bookingRoutes.reserve, ({user, params}) =>
    runTransaction(context, async transaction => {
      const bookingId = await reserveSeat(transaction, params.eventId, user.id);
      return getBooking(transaction, bookingId, user.id);
    }),
  );

  router.add(bookingRoutes.findByEvent, async ({user, params}) => ({
    booking: await findEventBooking(context, params.eventId, user.id),
  }));

  router.add(bookingRoutes.list, ({user, query}) =>
    listUserBookings(context, {...query, userId: user.id}),
  );

  router.add(bookingRoutes.get, ({user, params}) => getBooking(context, params.bookingId, user.id));

  router.add(bookingRoutes.startPayment, ({user, params}) =>
    runTransaction(context, async transaction => {
      await startPayment(transaction, params.bookingId, user.id);
      return getBooking(transaction, params.bookingId, user.id);
    }),
  );

  router.add(bookingRoutes.cancel, ({user, params}) =>
    runTransaction(context, transaction =>
      cancelOwnBooking(transaction, params.bookingId, user.id),
    ),
  );

  router.add(bookingRoutes.listByEvent, ({user, params, query}) =>
    listEventBookings(context, {...params, ...query, managerId: user.id}),
  );

  router.add(bookingRoutes.revoke, ({user, params}) =>
    runTransaction(context, transaction => revokeBooking(transaction, params.bookingId, user.id)),
  );

  router.add(bookingRoutes.assignSeat, ({user, params, body}) =>
    runTransaction(context, transaction =>
      assignSeat(transaction, {...params, managerId: user.id}, body),
    ),
  );

  router.add(bookingRoutes.clearSeat, ({user, params}) =>
    runTransaction(context, transaction => clearSeat(transaction, {...params, managerId: user.id})),
  );

  router.add(bookingRoutes.drawSeats, ({user, params, body}) =>
    runTransaction(context, async transaction => ({
      seatedCount: await drawSeats(transaction, {...params, managerId: user.id}, body),
    })),
  );
}
