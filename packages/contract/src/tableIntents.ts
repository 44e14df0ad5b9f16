import {GAME_RULES, STREETS} from '@feltside/poker';
import * as z from 'zod';
import {chipAmountSchema} from './fields/chips';
import {idSchema} from './fields/id';

export const MAX_CASH_TABLES = 8;

// Unlike a wallet movement, a bet is limited only by the stack.
const betAmountSchema = z.int().positive();

const playerActionSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['fold', 'check', 'call'])}),
  z.object({type: z.literal('raise'), to: betAmountSchema}),
]);

const preActionSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['check_fold', 'check'])}),
  z.object({type: z.literal('call'), amount: betAmountSchema}),
]);

/** `view.hand.number` and `view.hand.turn.number`, as the player saw them. */
const turnShape = {handNumber: z.int(), turnNumber: z.int()};

/** Resend with the same `requestId` after an unknown outcome: the wallet is debited once. */
const purchaseShape = {amount: chipAmountSchema, requestId: idSchema};

function defineIntent<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({type: z.literal(type), tableId: idSchema, ...shape});
}

export const tableIntentSchema = z.discriminatedUnion('type', [
  defineIntent('sit', {
    buyIn: chipAmountSchema,
    requestId: idSchema,
    /** Defaults to the first empty seat. */
    seatIndex: z.int().min(0).lt(GAME_RULES.holdem.maxSeats).optional(),
    /** In a running game: post a big blind to play the next hand, or wait for it. */
    postsBigBlind: z.boolean(),
  }),
  defineIntent('act', {...turnShape, action: playerActionSchema}),
  defineIntent('requestExtraTime', turnShape),
  defineIntent('setPreAction', {
    handNumber: z.int(),
    street: z.enum(STREETS),
    preAction: preActionSchema.nullable(),
  }),
  defineIntent('setSitOutNextHand', {isEnabled: z.boolean()}),
  defineIntent('setPostBigBlind', {isEnabled: z.boolean()}),
  // "I'm back".
  defineIntent('sitIn', {}),
  defineIntent('rebuy', purchaseShape),
  defineIntent('addChips', purchaseShape),
  defineIntent('leave', {}),
  // Answered with `table:snapshot`, then updates. Also send it after a gap in the updates.
  defineIntent('watch', {}),
  // Stops the updates, unless the user is seated. They continue after a seat is freed until then.
  defineIntent('unwatch', {}),
]);
export type TableIntent = z.infer<typeof tableIntentSchema>;
