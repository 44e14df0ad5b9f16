import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema, MEMBER_ROLES} from './clubs';
import {chipAmountSchema} from './fields/chips';
import {idSchema} from './fields/id';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';

export const LEDGER_KINDS = [
  'credit',
  'debit',
  'buyin',
  'cashout',
  'rebuy',
  'prize',
  'refund',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export const ledgerEntrySchema = z.object({
  id: z.number(),
  kind: z.enum(LEDGER_KINDS),
  /** Negative when chips leave the wallet. */
  amount: z.number(),
  balanceAfter: z.number(),
  tableId: z.uuid().nullable(),
  /** The table session that the entry belongs to. */
  sessionId: z.uuid().nullable(),
  eventId: z.uuid().nullable(),
  /** The name of the table or tournament when the entry was made. */
  subjectName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const CHIP_REQUEST_STATUSES = ['open', 'approved', 'rejected'] as const;

const chipRequestSchema = z.object({
  id: z.uuid(),
  amount: z.number(),
  status: z.enum(CHIP_REQUEST_STATUSES),
  createdAt: z.iso.datetime(),
});
export type ChipRequest = z.infer<typeof chipRequestSchema>;

const walletSchema = z.object({
  club: clubReferenceSchema,
  role: z.enum(MEMBER_ROLES),
  balance: z.number(),
  /** At the club's cash tables, including bets in the hands in progress. */
  chipsOnTables: z.number(),
  latestChipRequest: chipRequestSchema.nullable(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const decisionSchema = z.enum(['approved', 'rejected']);
export type Decision = z.infer<typeof decisionSchema>;

export const walletRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/wallets',
    summary: "List the user's wallets, one for each active membership",
    access: 'player',
    response: z.array(walletSchema),
  }),
  listEntries: defineRoute({
    method: 'GET',
    path: '/api/wallets/:clubId/entries',
    summary: "List the user's ledger entries at a club, newest first",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ledgerEntrySchema),
  }),
  requestChips: defineRoute({
    method: 'POST',
    path: '/api/clubs/:clubId/chip-requests',
    summary: 'Ask a club for chips',
    access: 'player',
    params: clubParamsSchema,
    body: z.object({amount: chipAmountSchema}),
    response: chipRequestSchema,
  }),
  resolveChipRequest: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/chip-requests/:chipRequestId/decision',
    summary: 'Approve or reject a chip request (managers)',
    access: 'player',
    params: clubParamsSchema.extend({chipRequestId: idSchema}),
    body: z.object({decision: decisionSchema}),
    response: chipRequestSchema,
  }),
};
