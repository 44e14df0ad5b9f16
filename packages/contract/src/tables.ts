import {DEFAULT_TURN_SECONDS, GAME_RULES, MIN_SEATS, POKER_GAMES} from '@feltside/poker';
import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema} from './clubs';
import {chipAmountSchema} from './fields/chips';
import {idSchema} from './fields/id';
import {createRequiredLineSchema} from './fields/text';
import {defineRoute} from './route';
import {withMessage} from './validation';

const TABLE_NAME_MAX_LENGTH = 40;
/** Keeps a buy-in of 100 big blinds within MAX_CHIP_AMOUNT. */
const MAX_BLIND = 10_000_000;

const tableParamsSchema = z.object({tableId: idSchema});

const tableInfoSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  club: clubReferenceSchema,
  /** The table's online cash event, or its tournament. */
  eventId: z.uuid(),
});
export type TableInfo = z.infer<typeof tableInfoSchema>;

export const tableSummarySchema = tableInfoSchema.extend({
  mode: z.enum(['cash', 'tournament']),
  game: z.enum(POKER_GAMES),
  smallBlind: z.number(),
  bigBlind: z.number(),
  ante: z.number(),
  maxSeats: z.number(),
  turnSeconds: z.number(),
  /** `closing` lasts until the hand in progress is over. */
  status: z.enum(['open', 'closing', 'closed']),
  seatsTaken: z.number(),
});
export type TableSummary = z.infer<typeof tableSummarySchema>;

const blindSchema = chipAmountSchema.max(MAX_BLIND, withMessage('amount_too_large'));

export const openTableSchema = z
  .object({
    name: createRequiredLineSchema(TABLE_NAME_MAX_LENGTH),
    game: z.enum(POKER_GAMES),
    smallBlind: blindSchema,
    bigBlind: blindSchema,
    ante: z.int(withMessage('amount_invalid')).min(0, withMessage('amount_too_small')).default(0),
    maxSeats: z.int().min(MIN_SEATS),
    turnSeconds: z.int().min(10).max(120).default(DEFAULT_TURN_SECONDS),
  })
  .refine(table => table.bigBlind >= table.smallBlind, {
    path: ['bigBlind'],
    ...withMessage('big_blind_below_small_blind'),
  })
  .refine(table => table.ante <= table.bigBlind, {
    path: ['ante'],
    ...withMessage('ante_above_big_blind'),
  })
  .refine(table => table.maxSeats <= GAME_RULES[table.game].maxSeats, {
    path: ['maxSeats'],
    ...withMessage('too_many_seats_for_game'),
  });
export type OpenTableInput = z.input<typeof openTableSchema>;
export type OpenTableRequest = z.output<typeof openTableSchema>;

export const tableRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/tables',
    summary: "List the open cash tables of the user's clubs",
    access: 'player',
    response: z.array(tableSummarySchema),
  }),
  listByClub: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/tables',
    summary: "List a club's open cash tables (members only, if the club is private)",
    access: 'player',
    params: clubParamsSchema,
    response: z.array(tableSummarySchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/api/tables/:tableId',
    summary: 'Get a table (members only, if the club is private)',
    access: 'player',
    params: tableParamsSchema,
    response: tableSummarySchema,
  }),
  open: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/tables/:tableId',
    summary: 'Open a cash table and its online event under an id from the client (managers)',
    access: 'player',
    params: clubParamsSchema.extend(tableParamsSchema.shape),
    body: openTableSchema,
    response: tableSummarySchema,
  }),
  close: defineRoute({
    method: 'POST',
    path: '/api/tables/:tableId/close',
    summary: 'Close a cash table once the hand in progress is over (managers)',
    access: 'player',
    params: tableParamsSchema,
  }),
};
