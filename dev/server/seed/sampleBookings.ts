import {randomUUID} from 'node:crypto';
import {revokeBooking} from '../../../server/src/bookings/cancellations';
import {reserveSeat} from '../../../server/src/bookings/reserveSeat';
import {assignSeat} from '../../../server/src/bookings/seating';
import {DAY_MS, getDate} from '../../../server/src/clock';
import type {ClubRow} from '../../../server/src/clubs/clubs';
import {saveEvent} from '../../../server/src/console/saveEvent';
import type {TransactionContext} from '../../../server/src/context';
import {resolvePayment, startPayment} from '../../../server/src/payments/payments';
import {seedMember, seedUser} from './factories';
import type {HomeClubs} from './homeClubs';

async function seedChampionship(transaction: TransactionContext, club: ClubRow): Promise<string> {
  const eventId = randomUUID();
  const days = ['Day 1', 'Day 2', 'Final Table'].map((label, dayIndex) => {
    const date = getDate(transaction.clock, (dayIndex + 3) * DAY_MS);
    return {label, startAt: `${date.toISOString().slice(0, 10)}T19:00`};
  });
  await saveEvent(transaction, club, {
    eventId,
    name: 'San Telmo Championship',
    type: 'tournament',
    mode: 'live',
    game: 'holdem',
    buyIn: 6_000_000,
    seatsTotal: 54,
    startingStack: 30_000,
    blindMinutes: 30,
    days,
  });
  return eventId;
}

/** One event with paid and seated bookings, a payment to confirm and a refund due. */
export async function seedSampleBookings(
  transaction: TransactionContext,
  {player, manager, publicClub}: HomeClubs,
): Promise<void> {
  const eventId = await seedChampionship(transaction, publicClub);

  async function seedRegular(displayName: string): Promise<string> {
    const email = `${displayName.toLowerCase()}.regular@feltside.test`;
    const {id} = await seedUser(transaction, {email, displayName});
    await seedMember(transaction, publicClub.id, id);
    return id;
  }

  async function seedOpenPayment(userId: string) {
    const bookingId = await reserveSeat(transaction, eventId, userId);
    return {bookingId, paymentId: await startPayment(transaction, bookingId, userId)};
  }

  async function seedPaidBooking(userId: string): Promise<string> {
    const {bookingId, paymentId} = await seedOpenPayment(userId);
    await resolvePayment(transaction, paymentId, 'approved');
    return bookingId;
  }

  await assignSeat(
    transaction,
    {bookingId: await seedPaidBooking(player.id), dayIndex: 0, managerId: manager.id},
    {tableNumber: 1, seatNumber: 4, stack: 30_000},
  );
  for (const name of ['Milagros', 'Facundo', 'Renata']) {
    await seedPaidBooking(await seedRegular(name));
  }
  await revokeBooking(transaction, await seedPaidBooking(await seedRegular('Gonzalo')), manager.id);
  await seedOpenPayment(await seedRegular('Julieta'));
}
