import type {EventInput} from '@feltside/contract';
import {DAY_MS} from '../clock';
import {convertLocalTime} from '../clubs/timeZone';
import {createFieldError} from '../requestError';

const MAX_LEAD_TIME_MS = 2 * 365 * DAY_MS;

export interface ScheduledDay {
  label: string;
  startAt: Date;
}

interface ScheduleOptions {
  timeZone: string;
  now: number;
  /** The saved start of each day. A day that keeps its start may be in the past. */
  savedStarts: Date[];
}

/** Converts each day's start to an instant, and checks that the days are ahead and in order. */
export function resolveSchedule(
  days: EventInput['days'],
  {timeZone, now, savedStarts}: ScheduleOptions,
): ScheduledDay[] {
  const schedule: ScheduledDay[] = [];
  for (const [dayIndex, day] of days.entries()) {
    const path = `days.${dayIndex}.startAt`;
    const startAt = day.startAt.endsWith('Z')
      ? new Date(day.startAt)
      : convertLocalTime(day.startAt, timeZone);
    if (startAt === null) {
      throw createFieldError(path, 'start_skipped_by_clock_change');
    }
    const startTime = startAt.getTime();
    if (startTime <= now && startTime !== savedStarts[dayIndex]?.getTime()) {
      throw createFieldError(path, 'start_in_past');
    }
    if (startTime > now + MAX_LEAD_TIME_MS) {
      throw createFieldError(path, 'start_too_far');
    }
    if (schedule.some(earlierDay => earlierDay.startAt >= startAt)) {
      throw createFieldError(path, 'start_before_previous_day');
    }
    schedule.push({label: day.label, startAt});
  }
  return schedule;
}
