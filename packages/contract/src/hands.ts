import {
  ACTION_TYPES,
  FORCED_BET_TYPES,
  HAND_CATEGORIES,
  ORDERED_DECK,
  POKER_GAMES,
  RANKS,
  STREETS,
} from '@feltside/poker';
import * as z from 'zod';
import {idSchema} from './fields/id';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';

const cardsSchema = z.array(z.enum(ORDERED_DECK));

const handPlayerSchema = z.object({
  seatIndex: z.number(),
  /** Null for a deleted account. */
  name: z.string().nullable(),
  isMe: z.boolean(),
  startingStack: z.number(),
  net: z.number(),
  /** Null unless the cards are the user's own or were shown. */
  cards: cardsSchema.nullable(),
});

const handActionSchema = z.object({
  seatIndex: z.number(),
  street: z.enum(STREETS),
  type: z.enum([...FORCED_BET_TYPES, ...ACTION_TYPES]),
  /** The chips that this action added. */
  amount: z.number(),
  /** The player's total on the street afterwards. */
  to: z.number(),
  isAllIn: z.boolean(),
});

const potWinnerSchema = z.object({
  seatIndex: z.number(),
  amount: z.number(),
  /** Null when everyone else folded. */
  hand: z
    .object({
      category: z.enum(HAND_CATEGORIES),
      ranks: z.array(z.enum(RANKS)),
      bestFive: cardsSchema,
    })
    .nullable(),
});

const playedHandSchema = z.object({
  id: z.number(),
  /** The hand's number at its table. */
  number: z.number(),
  game: z.enum(POKER_GAMES),
  smallBlind: z.number(),
  bigBlind: z.number(),
  ante: z.number(),
  buttonIndex: z.number(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  board: cardsSchema,
  players: z.array(handPlayerSchema),
  actions: z.array(handActionSchema),
  /** The main pot, then the side pots. */
  pots: z.array(z.object({amount: z.number(), winners: z.array(potWinnerSchema)})),
});
export type PlayedHand = z.infer<typeof playedHandSchema>;

const sessionHandsSchema = createPageSchema(playedHandSchema).extend({
  /** Totals of the whole session, not of this page. */
  session: z.object({
    tableId: z.uuid(),
    tableName: z.string(),
    handCount: z.number(),
    net: z.number(),
  }),
});
export type SessionHands = z.infer<typeof sessionHandsSchema>;

export const handRoutes = {
  listBySession: defineRoute({
    method: 'GET',
    path: '/api/table-sessions/:sessionId/hands',
    summary: "List the hands of one of the user's table sessions, newest first",
    access: 'player',
    params: z.object({sessionId: idSchema}),
    query: pageQuerySchema,
    response: sessionHandsSchema,
  }),
};
