import type {EventDay, EventSummary} from '@feltside/contract';
import {clubReferenceColumns, toClubReference, type ClubRow} from '../clubs/clubs';
import {clubs} from '../clubs/schema';
import {getUtcOffsetMinutes} from '../clubs/timeZone';
import {events, type eventDays} from './schema';

export type EventRow = typeof events.$inferSelect;

/** The selection, over events joined with clubs, that `toEventSummary` takes. */
export const eventSummaryColumns = {
  event: events,
  club: {...clubReferenceColumns, timeZone: clubs.timeZone},
};

interface EventSummaryRow {
  event: EventRow;
  club: Pick<ClubRow, 'id' | 'name' | 'logoId' | 'timeZone'>;
}

export function toEventSummary({event, club}: EventSummaryRow): EventSummary {
  return {
    id: event.id,
    club: toClubReference(club),
    name: event.name,
    type: event.type,
    mode: event.mode,
    game: event.game,
    status: event.status,
    buyIn: event.buyIn,
    currency: event.currency,
    startAt: event.startAt.toISOString(),
    utcOffsetMinutes:
      event.mode === 'live' ? getUtcOffsetMinutes(club.timeZone, event.startAt) : null,
    seatsTotal: event.seatsTotal,
    seatsTaken: event.seatsTaken,
    startingStack: event.startingStack,
    blindMinutes: event.blindMinutes,
  };
}

export function toEventDay(day: typeof eventDays.$inferSelect, timeZone: string): EventDay {
  return {
    id: day.id,
    label: day.label,
    startAt: day.startAt.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(timeZone, day.startAt),
  };
}
