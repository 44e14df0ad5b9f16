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
