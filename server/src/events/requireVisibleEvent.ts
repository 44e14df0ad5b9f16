import {and, eq, isNull} from 'drizzle-orm';
import type {ClubRow} from '../clubs/clubs';
import {requireMember} from '../clubs/memberships';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {requireRow} from '../database/rows';
import type {EventRow} from './eventSummary';
import {events} from './schema';

/** A private club's events are visible to its active members only. */
export async function requireVisibleEvent(
  context: Context,
  eventId: string,
  userId: string,
): Promise<{event: EventRow; club: ClubRow}> {
  const rows = await context.database
    .select({event: events, club: clubs})
    .from(events)
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .where(and(eq(events.id, eventId), isNull(clubs.closedAt)));
  const row = requireRow(rows, `Event ${eventId}`);
  if (row.club.isPrivate) {
    await requireMember(context, row.club.id, userId);
  }
  return row;
}
