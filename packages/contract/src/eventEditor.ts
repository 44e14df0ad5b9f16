import * as z from 'zod';
import {BOOKING_PERIODS, MAX_EVENT_DAYS} from './bookings';
import {clubParamsSchema} from './clubs';
import {
  EVENT_GAMES,
  EVENT_MODES,
  EVENT_TYPES,
  eventSummarySchema,
  type EventSummary,
} from './events';
import {chipAmountSchema, MAX_CHIP_AMOUNT} from './fields/chips';
import {idSchema} from './fields/id';
import {moneyAmountSchema} from './fields/money';
import {createRequiredLineSchema} from './fields/text';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';
import {withMessage, type ValidationKey} from './validation';

const MAX_EVENT_SEATS = 5000;
const MAX_BLIND_MINUTES = 180;

function createRangeSchema(min: number, max: number, key: ValidationKey) {
  return z.int(withMessage(key)).min(min, withMessage(key)).max(max, withMessage(key));
}

/** An online sit & go starts when it is full, so it has no day. */
export function getMaxDayCount({mode, type}: Pick<EventSummary, 'mode' | 'type'>): number {
  if (mode === 'online') {
    return type === 'sitgo' ? 0 : 1;
  }
  return type === 'tournament' ? MAX_EVENT_DAYS : 1;
}

const dayInputSchema = z.object({
  label: createRequiredLineSchema(30),
  /** A time without an offset, such as `2030-05-17T20:00`, is in the club's time zone. */
  startAt: z.iso.datetime({local: true, ...withMessage('required')}),
});

export const eventFieldsSchema = z.object({
  name: createRequiredLineSchema(60),
  type: z.enum(EVENT_TYPES),
  mode: z.enum(EVENT_MODES),
  game: z.enum(EVENT_GAMES),
  /** Minor units of the event's currency for a live event; chips for an online one. */
  buyIn: moneyAmountSchema,
  seatsTotal: createRangeSchema(2, MAX_EVENT_SEATS, 'seats_out_of_range'),
  startingStack: chipAmountSchema,
  /** Null for a cash table. */
  blindMinutes: createRangeSchema(1, MAX_BLIND_MINUTES, 'level_minutes_out_of_range').nullable(),
  days: z.array(dayInputSchema).max(MAX_EVENT_DAYS),
});

export const eventInputSchema = eventFieldsSchema
  .refine(event => event.mode === 'live' || event.type !== 'cash', {
    path: ['type'],
    error: 'An online cash event is created by opening a table',
  })
  .refine(event => event.mode === 'live' || event.game !== 'dealers_choice', {
    path: ['game'],
    error: 'game dealers_choice requires mode live',
  })
  .refine(event => event.mode === 'live' || event.buyIn <= MAX_CHIP_AMOUNT, {
    path: ['buyIn'],
    ...withMessage('amount_too_large'),
  })
  .refine(event => (event.type === 'cash') === (event.blindMinutes === null), {
    path: ['blindMinutes'],
    error: 'blindMinutes must be null for type cash, and a number otherwise',
  })
  .refine(
    event => {
      const maxCount = getMaxDayCount(event);
      return event.days.length <= maxCount && event.days.length >= Math.min(1, maxCount);
    },
    {path: ['days'], error: 'The number of days does not fit the type and mode'},
  );
export type EventInput = z.infer<typeof eventInputSchema>;

const clubEventParamsSchema = clubParamsSchema.extend({eventId: idSchema});

export const eventEditorRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/events',
    summary: "List a club's events, without its online cash tables (managers)",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema.extend({period: z.enum(BOOKING_PERIODS)}),
    response: createPageSchema(eventSummarySchema),
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/events/:eventId',
    summary: 'Publish an event with a new uuid, or replace an event (managers)',
    access: 'player',
    params: clubEventParamsSchema,
    body: eventInputSchema,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/api/clubs/:clubId/events/:eventId/cancel',
    summary: 'Cancel an event with all of its bookings or registrations (managers)',
    access: 'player',
    params: clubEventParamsSchema,
  }),
};
