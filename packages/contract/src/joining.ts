import * as z from 'zod';
import {clubParamsSchema, membershipSchema} from './clubs';
import {chipAmountSchema, integerInputSchema} from './fields/chips';
import {idSchema} from './fields/id';
import {inviteCodeSchema} from './invites';
import {defineRoute} from './route';
import {decisionSchema} from './wallets';

const openingChipsSchema = z.literal(0).or(chipAmountSchema);

/** An empty field means no chips. */
export const openingChipsInputSchema = z
  .string()
  .transform(text => text.trim() || '0')
  .pipe(integerInputSchema)
  .pipe(openingChipsSchema);

const joinDecisionSchema = z.object({
  decision: decisionSchema,
  /** Credited on approval. */
  openingChips: openingChipsSchema.optional(),
});
export type JoinDecision = z.infer<typeof joinDecisionSchema>;

export const joinRoutes = {
  join: defineRoute({
    method: 'POST',
    path: '/api/clubs/:clubId/join',
    summary: 'Join a public club, or ask to join a private one or one that removed the user',
    access: 'player',
    params: clubParamsSchema,
    body: z.object({inviteCode: inviteCodeSchema.optional()}),
    response: membershipSchema,
  }),
  resolveRequest: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/join-requests/:userId/decision',
    summary: 'Approve or reject a join request (managers)',
    access: 'player',
    params: clubParamsSchema.extend({userId: idSchema}),
    body: joinDecisionSchema,
  }),
};
