import {
  chipInputSchema,
  createMoneyInputSchema,
  eventFieldsSchema,
  eventInputSchema,
  formatMoneyInput,
  getMaxDayCount,
  integerInputSchema,
  type EventDetail,
  type EventInput,
} from '@feltside/contract';
import moment from 'moment';
import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {createMoment} from '../../../utils/dates';
import {formatEventDay} from '../../../utils/eventDays';

/** Wall-clock time: the club's for a live event, and the device's for an online one. */
const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';
const DEFAULT_START_HOUR = 20;

type FormDay = EventInput['days'][number];

/** The rules depend on the mode and type, as does the set of fields on screen. */
export function createEventFormSchema(kind: Pick<EventInput, 'mode' | 'type'>, currency: string) {
  const {shape} = eventFieldsSchema;
  const isLive = kind.mode === 'live';
  const convertDay = (day: FormDay) =>
    isLive ? day : {...day, startAt: moment(day.startAt).toISOString()};
  return eventFieldsSchema
    .extend({
      buyIn: isLive ? createMoneyInputSchema(currency) : integerInputSchema,
      seatsTotal: integerInputSchema.pipe(shape.seatsTotal),
      startingStack: chipInputSchema,
      blindMinutes:
        kind.type === 'cash'
          ? z.string().transform(() => null)
          : integerInputSchema.pipe(shape.blindMinutes.unwrap()),
      days: shape.days.transform(days => days.slice(0, getMaxDayCount(kind)).map(convertDay)),
    })
    .pipe(eventInputSchema);
}

export type EventFormValues = z.input<ReturnType<typeof createEventFormSchema>>;
export type EventFormState = UseFormReturn<EventFormValues, unknown, EventInput>;

function addDays(localTime: string, dayCount: number): string {
  return moment.utc(localTime).add(dayCount, 'days').format(LOCAL_TIME_FORMAT);
}

function labelDays(startTimes: string[]): FormDay[] {
  return startTimes.map((startAt, index) => ({
    startAt,
    label: formatEventDay(index, startTimes.length),
  }));
}

export function appendDay(days: FormDay[]): FormDay[] {
  const startTimes = days.map(day => day.startAt);
  return labelDays([...startTimes, ...startTimes.slice(-1).map(time => addDays(time, 1))]);
}

export function removeLastDay(days: FormDay[]): FormDay[] {
  return labelDays(days.slice(0, -1).map(day => day.startAt));
}

export function createBlankValues(): EventFormValues {
  const tomorrowEvening = moment().add(1, 'day').hour(DEFAULT_START_HOUR).minute(0);
  return {
    name: '',
    mode: 'live',
    type: 'tournament',
    game: 'holdem',
    buyIn: '',
    seatsTotal: '',
    startingStack: '',
    blindMinutes: '',
    days: labelDays([tomorrowEvening.format(LOCAL_TIME_FORMAT)]),
  };
}

export function createEditValues(event: EventDetail): EventFormValues {
  const {name, mode, type, game, buyIn, currency} = event;
  const toLocalTime = (day: Pick<EventDetail, 'startAt' | 'utcOffsetMinutes'>) =>
    createMoment(day.startAt, day.utcOffsetMinutes).format(LOCAL_TIME_FORMAT);
  return {
    name,
    mode,
    type,
    game,
    buyIn: currency === null ? String(buyIn) : formatMoneyInput(buyIn, currency),
    seatsTotal: String(event.seatsTotal),
    startingStack: String(event.startingStack ?? ''),
    blindMinutes: String(event.blindMinutes ?? ''),
    days:
      event.days.length > 0
        ? event.days.map(day => ({label: day.label, startAt: toLocalTime(day)}))
        : labelDays([toLocalTime(event)]),
  };
}

/** The copy is whole weeks later, and in the future. Money is never converted to `clubCurrency`. */
export function createCopyValues(event: EventDetail, clubCurrency: string): EventFormValues {
  const values = createEditValues(event);
  const weekCount = Math.max(0, moment().diff(event.startAt, 'weeks')) + 1;
  const hasOtherCurrency = event.currency !== null && event.currency !== clubCurrency;
  return {
    ...values,
    buyIn: hasOtherCurrency ? '' : values.buyIn,
    days: values.days.map(day => ({...day, startAt: addDays(day.startAt, 7 * weekCount)})),
  };
}
