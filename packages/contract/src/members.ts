import * as z from 'zod';
import {clubParamsSchema, MEMBER_ROLES} from './clubs';
import {chipAmountSchema} from './fields/chips';
import {idSchema} from './fields/id';
import {createLineSchema, createRequiredLineSchema} from './fields/text';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';
import {userReferenceSchema} from './userReference';
import {ledgerEntrySchema} from './wallets';

export const MAX_MEMBER_SEARCH_LENGTH = 60;
export const ADJUSTMENT_KINDS = ['credit', 'debit'] as const;

const memberSchema = userReferenceSchema.extend({
  role: z.enum(MEMBER_ROLES),
  balance: z.number(),
  joinedAt: z.iso.datetime(),
});
export type Member = z.infer<typeof memberSchema>;

export const walletAdjustmentSchema = z.object({
  kind: z.enum(ADJUSTMENT_KINDS),
  amount: chipAmountSchema,
  note: createRequiredLineSchema(200),
  /** Repeating a request with the same id moves no chips. */
  requestId: idSchema,
});
export type WalletAdjustment = z.infer<typeof walletAdjustmentSchema>;

/** `issued` is credits less debits, and equals the sum of the other three. */
const chipTotalsSchema = z.object({
  issued: z.number(),
  inWallets: z.number(),
  onTables: z.number(),
  inPrizePools: z.number(),
});
export type ChipTotals = z.infer<typeof chipTotalsSchema>;

const clubLedgerEntrySchema = ledgerEntrySchema.extend({
  player: userReferenceSchema,
  actorName: z.string().nullable(),
});
export type ClubLedgerEntry = z.infer<typeof clubLedgerEntrySchema>;

const memberParamsSchema = clubParamsSchema.extend({userId: idSchema});

export const memberRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/members',
    summary: "List a club's active members by name (managers)",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema.extend({search: createLineSchema(MAX_MEMBER_SEARCH_LENGTH).default('')}),
    response: createPageSchema(memberSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/members/:userId',
    summary: 'Get an active member (managers)',
    access: 'player',
    params: memberParamsSchema,
    response: memberSchema,
  }),
  setRole: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/members/:userId/role',
    summary: 'Promote or demote a member (managers)',
    access: 'player',
    params: memberParamsSchema,
    body: z.object({role: z.enum(MEMBER_ROLES)}),
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/api/clubs/:clubId/members/:userId',
    summary: 'Remove a member, who then needs approval to return (managers)',
    access: 'player',
    params: memberParamsSchema,
  }),
  leave: defineRoute({
    method: 'DELETE',
    path: '/api/clubs/:clubId/membership',
    summary: 'Leave a club. Its last manager must first promote a member, or close the club',
    access: 'player',
    params: clubParamsSchema,
  }),
  adjustWallet: defineRoute({
    method: 'POST',
    path: '/api/clubs/:clubId/members/:userId/adjustments',
    summary: "Credit or debit a member's wallet (managers)",
    access: 'player',
    params: memberParamsSchema,
    body: walletAdjustmentSchema,
    response: ledgerEntrySchema,
  }),
};

export const clubLedgerRoutes = {
  getTotals: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/ledger/totals',
    summary: 'Count the chips that a club has issued, and where they are (managers)',
    access: 'player',
    params: clubParamsSchema,
    response: chipTotalsSchema,
  }),
  listEntries: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/ledger/entries',
    summary: "List a club's ledger entries, newest first (managers)",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(clubLedgerEntrySchema),
  }),
};
