import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema, MEMBERSHIP_STATUSES} from './clubs';
import {eventSummarySchema} from './events';
import {idSchema} from './fields/id';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';
import {tableSummarySchema} from './tables';

export const INVITE_TARGET_TYPES = ['table', 'event', 'club'] as const;

const inviteTargetSchema = z.object({type: z.enum(INVITE_TARGET_TYPES), id: idSchema});
export type InviteTarget = z.infer<typeof inviteTargetSchema>;

/** A code as it appears in a link. A malformed one is reported as unknown. */
export const inviteCodeSchema = z.string().max(100);
const inviteParamsSchema = z.object({code: inviteCodeSchema});

const inviteLinkSchema = z.object({
  code: z.string(),
  url: z.string(),
  targetType: z.enum(INVITE_TARGET_TYPES),
  targetName: z.string(),
  club: clubReferenceSchema.extend({isPrivate: z.boolean()}),
  /** Null once the inviter has deleted their account. */
  inviterName: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type InviteLink = z.infer<typeof inviteLinkSchema>;

const inviteDestinationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('table'),
    availability: z.enum(['open', 'table_full', 'table_closed']),
    table: tableSummarySchema,
  }),
  z.object({
    type: z.literal('event'),
    availability: z.enum(['open', 'event_finished', 'event_cancelled']),
    event: eventSummarySchema,
  }),
  z.object({type: z.literal('club'), availability: z.literal('open')}),
]);
export type InviteDestination = z.infer<typeof inviteDestinationSchema>;

/** An invite, as far as the user who opened it may see. */
const invitationSchema = z.object({
  targetType: z.enum(INVITE_TARGET_TYPES),
  inviterName: z.string().nullable(),
  club: clubReferenceSchema.extend({
    isPrivate: z.boolean(),
    country: z.string(),
    ratingAverage: z.number().nullable(),
    ratingCount: z.number(),
  }),
  membershipStatus: z.enum(MEMBERSHIP_STATUSES).nullable(),
  /** Null for anyone outside a private club. */
  destination: inviteDestinationSchema.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const inviteRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/api/invites',
    summary: "Get the user's invite link to a table, event or club, creating it if there is none",
    access: 'player',
    body: inviteTargetSchema,
    response: inviteLinkSchema,
  }),
  get: defineRoute({
    method: 'GET',
    path: '/api/invites/:code',
    summary: 'Look up an invite',
    access: 'optional',
    params: inviteParamsSchema,
    response: invitationSchema,
  }),
  revoke: defineRoute({
    method: 'DELETE',
    path: '/api/invites/:code',
    summary: 'Revoke an invite link (its creator, or a manager)',
    access: 'player',
    params: inviteParamsSchema,
  }),
  listByClub: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/invites',
    summary: "List a club's active invite links, newest first (managers)",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(inviteLinkSchema),
  }),
};
