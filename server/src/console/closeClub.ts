import {APP_PATHS} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {getDate} from '../clock';
import type {ClubRow} from '../clubs/clubs';
import {listActiveMemberIds, publishMembershipChange} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import type {TransactionContext} from '../context';
import {IS_CURRENT_EVENT, IS_SCHEDULED_EVENT} from '../events/eventQueries';
import {events} from '../events/schema';
import {notifyUsers} from '../notifications/notify';
import {payments} from '../payments/schema';
import {closeCashTables} from '../tables/cashTables';
import {tables} from '../tables/schema';
import {lockTables} from '../tables/tableStore';
import {rejectOpenChipRequests} from '../wallets/chipRequests';
import {cancelEvent} from './cancelEvent';

/** Cash tables finish their hands and cash out. Refunds due stay on the players' bookings. */
export async function closeClub(
  transaction: TransactionContext,
  {id: clubId, name: clubName}: ClubRow,
  managerId: string,
): Promise<void> {
  const {database, clock} = transaction;
  const memberIds = await listActiveMemberIds(transaction, clubId);

  // Events, requests, memberships and tables are locked in that order, before any wallet.
  const currentEvents = await database
    .select()
    .from(events)
    .where(and(eq(events.clubId, clubId), IS_CURRENT_EVENT, IS_SCHEDULED_EVENT))
    .orderBy(events.id)
    .for('no key update');
  await rejectOpenChipRequests(transaction, {clubId});
  const endedMemberships = await database
    .update(memberships)
    .set({status: 'removed'})
    .where(eq(memberships.clubId, clubId))
    .returning({userId: memberships.userId});
  await lockTables(transaction, and(eq(tables.clubId, clubId), eq(tables.status, 'open')));

  for (const event of currentEvents) {
    await cancelEvent(transaction, event, managerId);
  }
  await closeCashTables(transaction, {clubId});
  await database
    .update(payments)
    .set({status: 'rejected'})
    .where(and(eq(payments.clubId, clubId), eq(payments.status, 'created')));
  await database
    .update(clubs)
    .set({closedAt: getDate(clock)})
    .where(eq(clubs.id, clubId));

  const otherMemberIds = memberIds.filter(memberId => memberId !== managerId);
  await notifyUsers(transaction, otherMemberIds, {
    type: 'club_closed',
    link: APP_PATHS.discover,
    values: {clubName},
  });
  publishMembershipChange(
    transaction,
    endedMemberships.map(membership => membership.userId),
  );
}
