import {randomUUID} from 'node:crypto';
import {WEEKDAYS} from '@feltside/contract';
import {DAY_MS, getDate, HOUR_MS} from '../../../server/src/clock';
import type {ClubRow} from '../../../server/src/clubs/clubs';
import type {Context} from '../../../server/src/context';
import {getWallClockDate} from '../../../server/src/directory/clubFilters';
import type {EventRow} from '../../../server/src/events/eventSummary';
import {eventDays, events} from '../../../server/src/events/schema';
import {pickCyclically} from './pickCyclically';

type EventTemplate = [
  name: string,
  type: EventRow['type'],
  mode: EventRow['mode'],
  game: EventRow['game'],
  buyInUnits: number,
  seatsTotal: number,
];

const MULTI_DAY_TEMPLATE: EventTemplate = [
  'City Championship',
  'tournament',
  'live',
  'holdem',
  10,
  180,
];
const RUNNING_TEMPLATES: EventTemplate[] = [
  ['House Game', 'cash', 'live', 'holdem', 4, 9],
  ['Round-the-Clock Omaha', 'cash', 'live', 'omaha4', 6, 8],
  ['Low Stakes Lounge', 'cash', 'live', 'holdem', 1, 6],
  ['Round of Each', 'cash', 'live', 'dealers_choice', 5, 7],
];
const TEMPLATES: EventTemplate[] = [
  ['Nightly Deepstack', 'tournament', 'live', 'holdem', 3, 60],
  ['Pot-Limit Evening', 'cash', 'live', 'omaha4', 5, 16],
  ['Five Card Frenzy', 'tournament', 'online', 'omaha5', 2, 54],
  ['Turbo Single Table', 'sitgo', 'live', 'holdem', 1, 9],
  MULTI_DAY_TEMPLATE,
  ['Mixed Game Night', 'cash', 'live', 'dealers_choice', 4, 8],
  ['Bounty Hunter', 'tournament', 'live', 'holdem', 2, 45],
  ['Sofa Series', 'tournament', 'online', 'holdem', 1, 90],
  ['Six Card Showdown', 'tournament', 'live', 'omaha6', 4, 28],
];

const DAY_LABELS = ['Day 1', 'Day 2', 'Final Table'];
const EVENTS_PER_CLUB = 4;
const CHIPS_PER_BUY_IN_UNIT = 500;

/** One evening start on each of the coming days that the club opens. */
function listStartTimes(club: ClubRow, now: Date, variantIndex: number): Date[] {
  const localMidnight = now.getTime() - (getWallClockDate(club.timeZone, now).getTime() % DAY_MS);
  const isOpenOn = (date: Date) =>
    pickCyclically(WEEKDAYS, getWallClockDate(club.timeZone, date).getUTCDay() + 6) in club.hours;
  return Array.from({length: 14}, (_value, index) => {
    const dayOffset = (variantIndex % 3) + index * 2;
    const hour = pickCyclically([21, 19, 22, 20.5, 20], variantIndex + index);
    return new Date(localMidnight + dayOffset * DAY_MS + hour * HOUR_MS);
  }).filter(date => date > now && isOpenOn(date));
}

export async function seedSampleSchedule(
  {database, clock}: Context,
  club: ClubRow,
  {variantIndex, buyInUnit}: {variantIndex: number; buyInUnit: number},
): Promise<void> {
  const now = getDate(clock);

  function createEventRow(
    [name, type, mode, game, buyInUnits, seatsTotal]: EventTemplate,
    startAt: Date,
  ) {
    return {
      id: randomUUID(),
      clubId: club.id,
      name,
      type,
      mode,
      game,
      status: startAt > now ? 'registering' : 'running',
      buyIn: buyInUnits * (mode === 'live' ? buyInUnit : CHIPS_PER_BUY_IN_UNIT),
      currency: mode === 'live' ? club.currency : null,
      startAt,
      seatsTotal,
      startingStack: type === 'cash' ? null : 20_000,
      blindMinutes: type === 'cash' ? null : 15,
      createdAt: now,
    } satisfies typeof events.$inferInsert;
  }

  const rows = listStartTimes(club, now, variantIndex)
    .slice(0, EVENTS_PER_CLUB)
    .map((startAt, index) =>
      createEventRow(pickCyclically(TEMPLATES, 2 * variantIndex + index), startAt),
    );
  const isAlwaysOpen = club.hours.mon?.open === '00:00';
  if (isAlwaysOpen) {
    rows.push(
      createEventRow(
        pickCyclically(RUNNING_TEMPLATES, variantIndex),
        getDate(clock, -(clock.now() % HOUR_MS)),
      ),
    );
  }
  await database.insert(events).values(rows);

  const multiDayEvent = rows.find(row => row.name === MULTI_DAY_TEMPLATE[0]);
  if (multiDayEvent) {
    await database.insert(eventDays).values(
      DAY_LABELS.map((label, dayIndex) => ({
        eventId: multiDayEvent.id,
        label,
        dayIndex,
        startAt: new Date(multiDayEvent.startAt.getTime() + dayIndex * DAY_MS),
      })),
    );
  }
}
