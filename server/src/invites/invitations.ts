import type {EventStatus, Invitation, InviteDestination} from '@feltside/contract';
import {listSeats, type PublicTable} from '@feltside/poker';
import {getRatingAverage, toClubReference} from '../clubs/clubs';
import {findMembership} from '../clubs/memberships';
import type {Context} from '../context';
import {requireEvent} from '../events/eventRows';
import {toEventSummary} from '../events/eventSummary';
import {toTableSummary} from '../tables/tableQueries';
import {loadTable} from '../tables/tableStore';
import {requireActiveInvite, type StoredInvite} from './storedInvites';

/** A table is full only to someone who could otherwise sit down at it. */
function getTableAvailability(table: PublicTable, userId: string | null) {
  const seats = listSeats(table);
  if (seats.some(seat => seat.userId === userId)) {
    return 'open';
  }
  if (table.status !== 'open') {
    return 'table_closed';
  }
  const {mode, maxSeats} = table.settings;
  return mode === 'cash' && seats.length === maxSeats ? 'table_full' : 'open';
}

function getEventAvailability(status: EventStatus) {
  return status === 'finished' || status === 'cancelled' ? (`event_${status}` as const) : 'open';
}

async function getDestination(
  context: Context,
  {invite: {targetType, targetId}, club}: StoredInvite,
  userId: string | null,
): Promise<InviteDestination> {
  switch (targetType) {
    case 'table': {
      const storedTable = await loadTable(context, targetId);
      const availability = getTableAvailability(storedTable.state.table, userId);
      return {type: 'table', availability, table: toTableSummary(storedTable)};
    }
    case 'event': {
      const event = toEventSummary({event: await requireEvent(context, targetId), club});
      return {type: 'event', availability: getEventAvailability(event.status), event};
    }
    case 'club':
      return {type: 'club', availability: 'open'};
  }
}

/** Reads only. `userId` is null for a visitor who is signed out. */
export async function getInvitation(
  context: Context,
  code: string,
  userId: string | null,
): Promise<Invitation> {
  const stored = await requireActiveInvite(context, code);
  const {invite, club, inviter} = stored;
  const membership = userId === null ? null : await findMembership(context, club.id, userId);
  const isDestinationVisible = !club.isPrivate || membership?.status === 'active';
  return {
    targetType: invite.targetType,
    inviterName: inviter.displayName,
    club: {
      ...toClubReference(club),
      isPrivate: club.isPrivate,
      country: club.country,
      ratingAverage: getRatingAverage(club),
      ratingCount: club.ratingCount,
    },
    membershipStatus: membership?.status ?? null,
    destination: isDestinationVisible ? await getDestination(context, stored, userId) : null,
  };
}
