import * as z from 'zod';
import {clubParamsSchema, membershipSchema} from './clubs';
import {chipAmountSchema} from './fields/chips';
import {inviteCodeSchema} from './invites';
import {defineRoute} from './route';
import {decisionSchema} from './wallets';

const joinDecisionSchema = z.object({
  decision: decisionSchema,
  /** Credited on approval. */
  openingChips: chipAmountSchema.optional(),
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
    params: clubParamsSchema.extend({userId: z.uuid()}),
    body: joinDecisionSchema,
  }),
};
