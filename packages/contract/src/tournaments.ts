import * as z from 'zod';
import {BOOKING_PERIODS} from './bookings';
import {eventParamsSchema, eventSummarySchema, type EventStatus} from './events';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';

/** An online tournament takes registrations until it starts. */
export const UNSTARTED_STATUSES: EventStatus[] = ['scheduled', 'registering'];

const entrySchema = z.object({
  /** Null before the start and after the player's finish. */
  table: z.object({id: z.uuid(), number: z.number()}).nullable(),
  /** Tournament chips after the player's last finished hand. */
  stack: z.number(),
  /** Null until the player has finished. */
  place: z.number().nullable(),
  prize: z.number(),
});
export type TournamentEntry = z.infer<typeof entrySchema>;

const rankedEntrySchema = entrySchema.extend({
  /** By stack while playing, then the place. Equal stacks share a rank. */
  rank: z.number(),
});

const entrantSchema = rankedEntrySchema.extend({
  /** Counts from 0 through all pages. */
  index: z.number(),
  /** Null for a deleted account. */
  name: z.string().nullable(),
  photoUrl: z.string().nullable(),
  isMe: z.boolean(),
});
export type Entrant = z.infer<typeof entrantSchema>;

const tournamentSchema = z.object({
  /** Once play has begun, `startAt` is the time that the levels count from. */
  event: eventSummarySchema,
  remainingCount: z.number(),
  /** Before the start, it counts the entries that are still needed to start. */
  prizePool: z.number(),
  prizes: z.array(z.object({firstPlace: z.number(), lastPlace: z.number(), amount: z.number()})),
  levelMinutes: z.number(),
  levels: z.array(z.object({smallBlind: z.number(), bigBlind: z.number(), ante: z.number()})),
  /** From the start, `sessionId` lists the user's hands at all of the tournament's tables. */
  myEntry: rankedEntrySchema.extend({sessionId: z.uuid()}).nullable(),
});
export type Tournament = z.infer<typeof tournamentSchema>;

/** A registration has the id of its event. */
const registrationSchema = entrySchema.extend({id: z.uuid(), event: eventSummarySchema});
export type Registration = z.infer<typeof registrationSchema>;

export const tournamentRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/api/tournaments/:eventId',
    summary: 'Get an online tournament or sit & go (members only, if the club is private)',
    access: 'player',
    params: eventParamsSchema,
    response: tournamentSchema,
  }),
  listEntrants: defineRoute({
    method: 'GET',
    path: '/api/tournaments/:eventId/entrants',
    summary: 'List the entrants by rank, then in order of registration',
    access: 'player',
    params: eventParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(entrantSchema),
  }),
  register: defineRoute({
    method: 'PUT',
    path: '/api/tournaments/:eventId/registration',
    summary: 'Register, paying the buy-in from the club wallet. A repeat changes nothing',
    access: 'player',
    params: eventParamsSchema,
    /** `buyIn` is the price that the user was shown. */
    body: z.object({buyIn: z.int().min(0)}),
    response: tournamentSchema,
  }),
  unregister: defineRoute({
    method: 'DELETE',
    path: '/api/tournaments/:eventId/registration',
    summary: 'Unregister before the start, for a full refund. A repeat changes nothing',
    access: 'player',
    params: eventParamsSchema,
    response: tournamentSchema,
  }),
  listRegistrations: defineRoute({
    method: 'GET',
    path: '/api/registrations',
    summary: "List the user's registrations: upcoming ones soonest first, past ones latest first",
    access: 'player',
    /** `upcoming` includes a tournament that the user is still playing. */
    query: pageQuerySchema.extend({period: z.enum(BOOKING_PERIODS)}),
    response: createPageSchema(registrationSchema),
  }),
};
