import {randomUUID} from 'node:crypto';
import {
  APP_PATHS,
  buildPath,
  hasEventEnded,
  type Decision,
  type NotificationType,
  type PaymentStatus,
} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {
  changeSeatsTaken,
  findActiveBooking,
  lockBooking,
  notifyBookingOwners,
  publishBookingChanges,
  setBookingStatus,
  type LockedBooking,
} from '../bookings/bookingStore';
import {getDate} from '../clock';
import {requireClub} from '../clubs/clubs';
import {listManagerIds} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {requireRow} from '../database/rows';
import {notifyUsers} from '../notifications/notify';
import {RequestError} from '../requestError';
import {payments} from './schema';

type PaymentOutcome = Exclude<PaymentStatus, 'created'>;

const NOTIFICATION_BY_OUTCOME: Record<PaymentOutcome, NotificationType> = {
  approved: 'payment_approved',
  rejected: 'payment_rejected',
  refund_due: 'payment_too_late',
  refunded: 'payment_refunded',
};

/** Returns the payment's id. A payment that is already open or approved is left as it is. */
export async function startPayment(
  transaction: TransactionContext,
  bookingId: string,
  userId: string,
): Promise<string> {
  const {database, clock, settings, paymentGateway} = transaction;
  const {event, booking, payment} = await lockBooking(transaction, bookingId, userId);
  if (payment && payment.status !== 'rejected') {
    return payment.id;
  }
  if (booking.status !== 'pending') {
    throw new RequestError('booking_not_pending', `Booking ${bookingId} is ${booking.status}`);
  }

  const club = await requireClub(transaction, event.clubId);
  const paymentId = payment?.id ?? randomUUID();
  const price = {amount: event.buyIn, currency: event.currency ?? club.currency};
  const checkout = await paymentGateway.createCheckout({
    ...price,
    paymentId,
    paymentLink: club.paymentLink,
    publicUrl: settings.PUBLIC_URL,
  });
  const attempt = {...checkout, status: 'created' as const, createdAt: getDate(clock)};
  await database
    .insert(payments)
    .values({...price, ...attempt, id: paymentId, bookingId, clubId: club.id})
    .onConflictDoUpdate({target: payments.id, set: attempt});

  await notifyUsers(transaction, await listManagerIds(transaction, club.id), {
    type: 'payment_started',
    link: buildPath(APP_PATHS.payment, {paymentId}),
    values: {eventName: event.name, reference: checkout.providerRef},
  });
  await publishBookingChanges(transaction, event, [booking]);
  return paymentId;
}

async function lockPayment(
  transaction: TransactionContext,
  paymentId: string,
): Promise<LockedBooking> {
  const rows = await transaction.database
    .select({bookingId: payments.bookingId})
    .from(payments)
    .where(eq(payments.id, paymentId));
  return lockBooking(transaction, requireRow(rows, `Payment ${paymentId}`).bookingId);
}

async function saveOutcome(
  transaction: TransactionContext,
  {event, booking}: LockedBooking,
  status: PaymentOutcome,
): Promise<void> {
  const {database} = transaction;
  await database.update(payments).set({status}).where(eq(payments.bookingId, booking.id));
  await notifyBookingOwners(transaction, event, [booking], NOTIFICATION_BY_OUTCOME[status]);
  await publishBookingChanges(transaction, event, [booking]);
}

/** Returns whether the booking has a seat. An expired booking takes one if it can. */
async function claimSeat(
  transaction: TransactionContext,
  {event, booking}: LockedBooking,
): Promise<boolean> {
  if (booking.status === 'pending') {
    return true;
  }
  if (booking.status !== 'expired' || hasEventEnded(event)) {
    return false;
  }
  const laterBooking = await findActiveBooking(transaction, event.id, booking.userId);
  if (laterBooking?.status === 'pending') {
    // The player reserved again while waiting, and that booking's seat passes to the paid one.
    await setBookingStatus(transaction, [laterBooking.id], 'cancelled');
    return true;
  }
  if (laterBooking || event.seatsTaken >= event.seatsTotal) {
    return false;
  }
  await changeSeatsTaken(transaction, event.id, 1);
  return true;
}

/** The caller checks who may decide. Repeating a decision changes nothing. */
export async function resolvePayment(
  transaction: TransactionContext,
  paymentId: string,
  decision: Decision,
): Promise<void> {
  const locked = await lockPayment(transaction, paymentId);
  const status = locked.payment?.status;
  if (status !== 'created') {
    const earlierDecision = status === 'rejected' ? 'rejected' : 'approved';
    if (decision !== earlierDecision) {
      throw new RequestError('request_already_resolved', `Payment ${paymentId} is ${status}`);
    }
    return;
  }

  if (decision === 'rejected') {
    await saveOutcome(transaction, locked, 'rejected');
  } else if (await claimSeat(transaction, locked)) {
    await setBookingStatus(transaction, [locked.booking.id], 'paid');
    await saveOutcome(transaction, locked, 'approved');
  } else {
    await saveOutcome(transaction, locked, 'refund_due');
  }
}

export async function markRefunded(
  transaction: TransactionContext,
  paymentId: string,
): Promise<void> {
  const locked = await lockPayment(transaction, paymentId);
  const status = locked.payment?.status;
  if (status === 'refund_due') {
    await saveOutcome(transaction, locked, 'refunded');
  } else if (status !== 'refunded') {
    throw new RequestError('refund_not_due', `Payment ${paymentId} is ${status}`);
  }
}
