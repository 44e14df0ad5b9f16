import * as z from 'zod';
import {eventSummarySchema} from './events';
import {idSchema} from './fields/id';
import {defineRoute} from './route';
import {userReferenceSchema} from './userReference';
import {decisionSchema} from './wallets';

export const PAYMENT_STATUSES = [
  'created',
  'approved',
  'rejected',
  'refund_due',
  'refunded',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** With `link` the player opens `qrData` to pay. With `desk` a manager opens it to confirm. */
export const PAYMENT_METHODS = ['link', 'desk'] as const;

export const paymentSchema = z.object({
  id: z.uuid(),
  status: z.enum(PAYMENT_STATUSES),
  method: z.enum(PAYMENT_METHODS),
  /** The reference that identifies the payment on the club's statement. */
  providerRef: z.string(),
  qrData: z.string(),
  /** Minor units of `currency`. */
  amount: z.number(),
  currency: z.string(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const clubPaymentSchema = paymentSchema.extend({
  player: userReferenceSchema,
  event: eventSummarySchema,
  /** False once the booking has expired or been cancelled. */
  holdsSeat: z.boolean(),
});
export type ClubPayment = z.infer<typeof clubPaymentSchema>;

export const paymentParamsSchema = z.object({paymentId: idSchema});

export const paymentRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/api/payments/:paymentId',
    summary: 'Get a payment (managers)',
    access: 'player',
    params: paymentParamsSchema,
    response: clubPaymentSchema,
  }),
  resolve: defineRoute({
    method: 'PUT',
    path: '/api/payments/:paymentId/decision',
    summary: 'Approve or reject a payment (managers)',
    access: 'player',
    params: paymentParamsSchema,
    body: z.object({decision: decisionSchema}),
    response: clubPaymentSchema,
  }),
  markRefunded: defineRoute({
    method: 'PUT',
    path: '/api/payments/:paymentId/refund',
    summary: 'Record that a refund due has been paid (managers)',
    access: 'player',
    params: paymentParamsSchema,
  }),
};
