import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema, membershipSchema} from './clubs';
import {idSchema} from './fields/id';
import {countrySchema} from './fields/locale';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';

export const EVENT_TYPES = ['tournament', 'sitgo', 'cash'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_MODES = ['live', 'online'] as const;
export type EventMode = (typeof EVENT_MODES)[number];

export const EVENT_GAMES = ['holdem', 'omaha4', 'omaha5', 'omaha6', 'dealers_choice'] as const;

export const EVENT_STATUSES = [
  'scheduled',
  'registering',
  'running',
  'finished',
  'cancelled',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const eventParamsSchema = z.object({eventId: idSchema});

/** The club's UTC offset at the accompanying time. Null means that the device's zone applies. */
const utcOffsetMinutesSchema = z.number().nullable();

export const eventDaySchema = z.object({
  id: z.uuid(),
  label: z.string(),
  startAt: z.iso.datetime(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type EventDay = z.infer<typeof eventDaySchema>;

export const eventSummarySchema = z.object({
  id: z.uuid(),
  club: clubReferenceSchema,
  name: z.string(),
  type: z.enum(EVENT_TYPES),
  mode: z.enum(EVENT_MODES),
  game: z.enum(EVENT_GAMES),
  status: z.enum(EVENT_STATUSES),
  /** Minor units of `currency` for a live event; chips for an online one. */
  buyIn: z.number(),
  /** Null for an online event. */
  currency: z.string().nullable(),
  startAt: z.iso.datetime(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  seatsTotal: z.number(),
  seatsTaken: z.number(),
  startingStack: z.number().nullable(),
  blindMinutes: z.number().nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const eventDetailSchema = eventSummarySchema.extend({
  /** In order of play. */
  days: z.array(eventDaySchema),
  clubAddress: z.string().nullable(),
  /** The user's membership of the event's club. */
  membership: membershipSchema.nullable(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

const eventFiltersSchema = z.object({
  country: countrySchema.optional(),
  type: z.enum(EVENT_TYPES).optional(),
  game: z.enum(EVENT_GAMES).optional(),
  mode: z.enum(EVENT_MODES).optional(),
});
export type EventFilters = z.infer<typeof eventFiltersSchema>;

export const eventRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/events',
    summary: 'List the running and upcoming events that the user may see, by start time',
    access: 'player',
    query: eventFiltersSchema.extend(pageQuerySchema.shape),
    response: createPageSchema(eventSummarySchema),
  }),
  listByClub: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/schedule',
    summary: "List a club's running and upcoming events, without its online cash tables",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(eventSummarySchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/api/events/:eventId',
    summary: 'Get an event (members only, if the club is private)',
    access: 'player',
    params: eventParamsSchema,
    response: eventDetailSchema,
  }),
};
