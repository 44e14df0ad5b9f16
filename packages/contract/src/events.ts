import * as z from 'zod';
import {clubReferenceSchema} from './clubs';

export const EVENT_TYPES = ['tournament', 'sitgo', 'cash'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_MODES = ['live', 'online'] as const;
export type EventMode = (typeof EVENT_MODES)[number];

export const EVENT_GAMES = ['holdem', 'omaha4', 'omaha5', 'omaha6', 'dealers_choice'] as const;
export type EventGame = (typeof EVENT_GAMES)[number];

export const EVENT_STATUSES = [
  'scheduled',
  'registering',
  'running',
  'finished',
  'cancelled',
] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const eventParamsSchema = z.object({eventId: z.uuid()});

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
