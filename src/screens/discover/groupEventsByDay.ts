import type {EventSummary} from '@feltside/contract';
import {formatDay} from '../../utils/dates';

/**
 * Puts a heading before the events of each day. Events that have started come under `nowHeading`.
 * Live events are dated in club time and online ones in the device's, so the events of one day
 * need not be adjacent in `events`.
 */
export function groupEventsByDay(
  events: EventSummary[],
  nowHeading: string,
): (string | EventSummary)[] {
  const eventsByHeading = new Map<string, EventSummary[]>();
  for (const event of events) {
    const hasStarted = event.status === 'running' || Date.parse(event.startAt) <= Date.now();
    const heading = hasStarted ? nowHeading : formatDay(event.startAt, event.utcOffsetMinutes);
    eventsByHeading.set(heading, [...(eventsByHeading.get(heading) ?? []), event]);
  }
  return [...eventsByHeading].flat(2);
}
