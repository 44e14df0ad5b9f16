import {emailSchema} from '@feltside/contract';
import type {FastifyInstance} from 'fastify';
import * as z from 'zod';
import {createAuthSession} from '../../server/src/accounts/authSessions';
import type {Context} from '../../server/src/context';
import type {Outbox} from './outbox';
import {registerSandboxCheckout} from './sandboxCheckout';
import {SAMPLE_ACCOUNTS} from './seed/sampleAccounts';

/** The sandbox checkout, and the routes behind the dev entry's sign-in panel. */
export function registerDevRoutes(app: FastifyInstance, context: Context, outbox: Outbox): void {
  registerSandboxCheckout(app, context);

  app.get('/dev/accounts', async () => Object.values(SAMPLE_ACCOUNTS));

  app.get('/dev/outbox', async () => outbox.mails);

  app.post<{Body: {email: string}}>(
    '/dev/sessions',
    {schema: {body: z.object({email: emailSchema})}},
    request => createAuthSession(context, request.body.email),
  );
}
