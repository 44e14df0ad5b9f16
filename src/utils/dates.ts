import {WEEKDAYS, type Weekday} from '@feltside/contract';
import i18next from 'i18next';
import moment, {type Moment} from 'moment';

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;
/** Minutes east of UTC, from the server. Without it the device's time zone applies. */
type UtcOffset = number | null;

export function createMoment(instant: Instant, utcOffset: UtcOffset): Moment {
  return utcOffset === null ? moment(instant) : moment(instant).utcOffset(utcOffset);
}

/** `8:00 PM` or `20:00`, by language. */
export function formatTime(instant: Instant, utcOffset: UtcOffset = null): string {
  return createMoment(instant, utcOffset).format('LT');
}

/** `Today`, `Tomorrow`, `Yesterday` or `Fri, Jan 8`; a date in another year includes the year. */
export function formatDay(instant: Instant, utcOffset: UtcOffset = null): string {
  const day = createMoment(instant, utcOffset).startOf('day');
  const today = createMoment(Date.now(), utcOffset).startOf('day');
  switch (day.diff(today, 'days')) {
    case -1:
      return i18next.t('dates.yesterday');
    case 0:
      return i18next.t('dates.today');
    case 1:
      return i18next.t('dates.tomorrow');
    default:
      return day.format(
        i18next.t(day.year() === today.year() ? 'dates.dayFormat' : 'dates.dayWithYearFormat'),
      );
  }
}

export function formatDateTime(instant: Instant, utcOffset: UtcOffset = null): string {
  return `${formatDay(instant, utcOffset)}, ${formatTime(instant, utcOffset)}`;
}

/** Formats `HH:mm` as `formatTime` does. */
export function formatTimeOfDay(time: string): string {
  return moment.utc(time, 'HH:mm').format('LT');
}

/** `Monday`, capitalized in every language. */
export function formatWeekday(weekday: Weekday): string {
  const name = moment()
    .isoWeekday(WEEKDAYS.indexOf(weekday) + 1)
    .format('dddd');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** `m:ss`. Rounds up, so that `0:00` shows only when no time is left. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
