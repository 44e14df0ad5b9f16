import {normalizeSearchText, WEEKDAYS, type ClubFilters} from '@feltside/contract';
import {and, isNotNull, isNull, sql, type SQL} from 'drizzle-orm';
import {getDate, MINUTE_MS} from '../clock';
import {clubs} from '../clubs/schema';
import {getUtcOffsetMinutes} from '../clubs/timeZone';
import type {Context} from '../context';

/** The date whose UTC fields are the wall-clock time of `date` in `timeZone`. */
export function getWallClockDate(timeZone: string, date: Date): Date {
  return new Date(date.getTime() + getUtcOffsetMinutes(timeZone, date) * MINUTE_MS);
}

function getLocalTime(timeZone: string, now: Date) {
  const date = getWallClockDate(timeZone, now);
  // getUTCDay counts from Sunday and WEEKDAYS from Monday.
  return {
    today: WEEKDAYS.at(date.getUTCDay() - 1),
    yesterday: WEEKDAYS.at(date.getUTCDay() - 2),
    time: date.toISOString().slice(11, 16),
  };
}

/** Local times are computed here, as PostgreSQL may not know every zone name that Node accepts. */
async function matchOpenNow({database, clock}: Context): Promise<SQL> {
  const zones = await database.selectDistinct({name: clubs.timeZone}).from(clubs);
  const timesByZone = Object.fromEntries(
    zones.map(zone => [zone.name, getLocalTime(zone.name, getDate(clock))]),
  );
  return sql`EXISTS (
    SELECT FROM jsonb_extract_path(${JSON.stringify(timesByZone)}::jsonb, ${clubs.timeZone}) AS now,
      jsonb_extract_path(${clubs.hours}, now->>'today') AS today,
      jsonb_extract_path(${clubs.hours}, now->>'yesterday') AS yesterday
    WHERE (today->>'open' <= now->>'time'
        AND (now->>'time' < today->>'close' OR today->>'close' <= today->>'open'))
      OR (now->>'time' < yesterday->>'close' AND yesterday->>'close' <= yesterday->>'open')
  )`;
}

/** A condition over clubs: the club has a pin and passes `filters`. */
export async function matchClubFilters(
  context: Context,
  {search, open}: ClubFilters,
): Promise<SQL | undefined> {
  const words = search ? normalizeSearchText(search).split(/[ ,]+/) : [];
  return and(
    isNull(clubs.closedAt),
    isNotNull(clubs.latitude),
    ...words.map(word => sql`strpos(${clubs.searchText}, ${word}) > 0`),
    open && (await matchOpenNow(context)),
  );
}
