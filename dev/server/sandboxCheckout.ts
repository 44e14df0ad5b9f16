import {decisionSchema, formatDecimalMoney, paymentParamsSchema} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {runTransaction, type Context} from '../../server/src/context';
import {requireRow} from '../../server/src/database/rows';
import {getPaymentReference} from '../../server/src/payments/clubPaymentGateway';
import type {PaymentGateway} from '../../server/src/payments/paymentGateway';
import {resolvePayment} from '../../server/src/payments/payments';
import {payments} from '../../server/src/payments/schema';

function getCheckoutPath(paymentId: string): string {
  return `/dev/checkout/${paymentId}`;
}

/** Sends the player to a page where they choose the outcome. No money moves. */
export const sandboxPaymentGateway: PaymentGateway = {
  createCheckout: async ({paymentId, publicUrl}) => ({
    method: 'link',
    providerRef: getPaymentReference(paymentId),
    qrData: publicUrl + getCheckoutPath(paymentId),
  }),
};

// The page holds no text that a user typed, so nothing needs escaping.
function renderCheckoutPage(payment: typeof payments.$inferSelect): string {
  const path = getCheckoutPath(payment.id);
  const form = `
    <form method="post" enctype="text/plain">
      <button formaction="${path}/approved" style="background: #c2e26a">Approve payment</button>
      <button formaction="${path}/rejected">Decline payment</button>
    </form>`;
  const outcome = `<p role="status">Payment status: ${payment.status.replace('_', ' ')}. You can return to Feltside.</p>`;
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sandbox checkout</title>
    <style>
      body {max-width: 360px; margin: 15vh auto; padding: 20px; background: #17191d; color: #fff; font: 16px system-ui; text-align: center}
      button {width: 100%; height: 48px; margin-top: 12px; border: 0; border-radius: 24px; color: #17191d; font: 600 16px system-ui}
    </style>
    <p>Sandbox checkout. No money moves.</p>
    <h1>${formatDecimalMoney(payment.amount, payment.currency)} ${payment.currency}</h1>
    <p>Reference ${payment.providerRef}</p>
    ${payment.status === 'created' ? form : outcome}
    </html>`;
}

export function registerSandboxCheckout(app: FastifyInstance, context: Context): void {
  const typedApp = app.withTypeProvider<ZodTypeProvider>();

  typedApp.get(
    getCheckoutPath(':paymentId'),
    {schema: {params: paymentParamsSchema}},
    async ({params: {paymentId}}, reply) => {
      const rows = await context.database.select().from(payments).where(eq(payments.id, paymentId));
      const page = renderCheckoutPage(requireRow(rows, `Payment ${paymentId}`));
      return reply.type('text/html; charset=utf-8').send(page);
    },
  );

  typedApp.post(
    `${getCheckoutPath(':paymentId')}/:decision`,
    {schema: {params: paymentParamsSchema.extend({decision: decisionSchema})}},
    async ({params: {paymentId, decision}}, reply) => {
      await runTransaction(context, transaction =>
        resolvePayment(transaction, paymentId, decision),
      );
      return reply.redirect(getCheckoutPath(paymentId), 303);
    },
  );
}
