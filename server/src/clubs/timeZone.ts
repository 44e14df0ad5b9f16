import {DAY_MS, MINUTE_MS} from '../clock';

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getOffsetFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en', {timeZone, timeZoneName: 'longOffset'});
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** The server sends offsets, so that the app needs no time-zone database. */
export function getUtcOffsetMinutes(timeZone: string, date: Date): number {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormatter(timeZone).format(date));
  if (!match) {
    // A zero offset is formatted as a bare "GMT".
    return 0;
  }
  const [, sign, hours, minutes] = match;
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}

export function listTimeZones(date: Date): {name: string; utcOffsetMinutes: number}[] {
  const names = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']);
  return [...names].map(name => ({name, utcOffsetMinutes: getUtcOffsetMinutes(name, date)}));
}

/** Resolves an alias to the name that `listTimeZones` has. Returns null for an unknown zone. */
export function resolveTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/**
 * Converts an ISO 8601 time without an offset. A time that occurs twice gives the first instant,
 * and one that a clock change skips gives null.
 */
export function convertLocalTime(localTime: string, timeZone: string): Date | null {
  const localMs = Date.parse(`${localTime}Z`);
  const getOffsetMs = (time: number) => getUtcOffsetMinutes(timeZone, new Date(time)) * MINUTE_MS;
  const instant = [localMs - DAY_MS, localMs + DAY_MS]
    .map(nearbyTime => localMs - getOffsetMs(nearbyTime))
    .find(candidate => candidate + getOffsetMs(candidate) === localMs);
  return instant === undefined ? null : new Date(instant);
}
