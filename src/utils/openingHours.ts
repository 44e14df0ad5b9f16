import {WEEKDAYS, type OpeningHours} from '@feltside/contract';
import moment, {type Moment} from 'moment';

/** Times are epoch milliseconds. */
type OpeningStatus =
  | {kind: 'unknown'}
  | {kind: 'alwaysOpen'}
  | {kind: 'open'; closesAt: number}
  | {kind: 'closed'; opensAt: number};

interface Period {
  opensAt: number;
  closesAt: number;
}

function getTimeOnDay(midnight: Moment, timeOfDay: string, dayOffset = 0): number {
  return midnight.clone().add(dayOffset, 'days').add(moment.duration(timeOfDay)).valueOf();
}

/** The periods that start from yesterday to a week after `today`, with adjacent ones merged. */
function listPeriods(hours: OpeningHours, today: Moment): Period[] {
  const hoursByDay = WEEKDAYS.map(weekday => hours[weekday]);
  const periods: Period[] = [];
  for (let dayOffset = -1; dayOffset <= WEEKDAYS.length; dayOffset++) {
    const day = today.clone().add(dayOffset, 'days');
    const dayHours = hoursByDay[day.isoWeekday() - 1];
    if (!dayHours) {
      continue;
    }
    const opensAt = getTimeOnDay(day, dayHours.open);
    const closesAt = getTimeOnDay(day, dayHours.close, dayHours.close <= dayHours.open ? 1 : 0);
    const previous = periods.at(-1);
    if (previous && opensAt <= previous.closesAt) {
      previous.closesAt = Math.max(previous.closesAt, closesAt);
    } else {
      periods.push({opensAt, closesAt});
    }
  }
  return periods;
}

export function getOpeningStatus(
  {hours, utcOffsetMinutes}: {hours: OpeningHours; utcOffsetMinutes: number},
  now: number,
): OpeningStatus {
  const today = moment(now).utcOffset(utcOffsetMinutes).startOf('day');
  const period = listPeriods(hours, today).find(({closesAt}) => closesAt > now);
  if (!period) {
    return {kind: 'unknown'};
  }
  if (period.opensAt > now) {
    return {kind: 'closed', opensAt: period.opensAt};
  }
  return moment.duration(period.closesAt - now).asWeeks() >= 1
    ? {kind: 'alwaysOpen'}
    : {kind: 'open', closesAt: period.closesAt};
}
