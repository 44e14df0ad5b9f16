import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema} from './clubs';
import {clubPaymentSchema} from './payments';
import {defineRoute} from './route';
import {userReferenceSchema} from './userReference';

/** Each section holds its oldest requests. Later ones appear as those are answered. */
export const INBOX_SECTION_LIMIT = 50;

const inboxItemSchema = z.object({user: userReferenceSchema, createdAt: z.iso.datetime()});

const inboxJoinRequestSchema = inboxItemSchema.extend({inviterName: z.string().nullable()});
export type InboxJoinRequest = z.infer<typeof inboxJoinRequestSchema>;

const inboxChipRequestSchema = inboxItemSchema.extend({
  id: z.uuid(),
  amount: z.number(),
  balance: z.number(),
});
export type InboxChipRequest = z.infer<typeof inboxChipRequestSchema>;

const inboxSchema = z.object({
  club: clubReferenceSchema,
  sections: z.object({
    joinRequests: z.array(inboxJoinRequestSchema),
    chipRequests: z.array(inboxChipRequestSchema),
    paymentsToConfirm: z.array(clubPaymentSchema),
    refundsDue: z.array(clubPaymentSchema),
  }),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const requestRoutes = {
  getInbox: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/requests',
    summary: "List the requests that await a manager's answer, oldest first (managers)",
    access: 'player',
    params: clubParamsSchema,
    response: inboxSchema,
  }),
};
