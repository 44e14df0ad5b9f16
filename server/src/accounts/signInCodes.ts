import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES, type Language} from '@feltside/contract';
import {and, desc, eq, gt, lte, sql} from 'drizzle-orm';
import {DAY_MS, getDate, HOUR_MS, MINUTE_MS} from '../clock';
import {runTransaction, type Context, type TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {renderMail} from '../mail/renderMail';
import {RequestError} from '../requestError';
import {hashSecret} from './hashSecret';
import {signInCodes} from './schema';

const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_DAY = 20;
const MAX_SENDS_PER_HOUR = 5;

type CodeRow = typeof signInCodes.$inferSelect;

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

/** Returns the last day's codes, newest first. The lock makes parallel guesses count one by one. */
async function lockRecentCodes(transaction: TransactionContext, email: string): Promise<CodeRow[]> {
  const {database, clock} = transaction;
  const emailHash = hashSecret(email);
  await database.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);
  return database
    .select()
    .from(signInCodes)
    .where(
      and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.createdAt, getDate(clock, -DAY_MS))),
    )
    .orderBy(desc(signInCodes.id));
}

function checkFailureLimit(recentCodes: CodeRow[]): void {
  const failureCount = recentCodes.reduce((total, row) => total + row.failureCount, 0);
  if (failureCount >= MAX_FAILURES_PER_DAY) {
    throw new RequestError(
      'code_attempt_limit',
      `The address reached ${MAX_FAILURES_PER_DAY} failed attempts in 24 hours`,
    );
  }
}

async function storeCode(
  transaction: TransactionContext,
  email: string,
  code: string,
): Promise<CodeRow> {
  const {database, clock} = transaction;
  const recentCodes = await lockRecentCodes(transaction, email);
  checkFailureLimit(recentCodes);
  const sendCount = recentCodes.filter(row => row.createdAt > getDate(clock, -HOUR_MS)).length;
  if (sendCount >= MAX_SENDS_PER_HOUR) {
    throw new RequestError(
      'code_send_limit',
      `The address reached ${MAX_SENDS_PER_HOUR} codes in one hour`,
    );
  }
  const rows = await database
    .insert(signInCodes)
    .values({
      emailHash: hashSecret(email),
      codeHash: hashCode(email, code),
      createdAt: getDate(clock),
    })
    .returning();
  return getOnlyRow(rows);
}

export async function sendSignInCode(
  context: Context,
  recipient: {email: string; language: Language},
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = await runTransaction(context, transaction =>
    storeCode(transaction, recipient.email, code),
  );
  try {
    await context.mailer.sendMail(
      renderMail('signInCode', recipient, {code, minutes: SIGN_IN_CODE_MINUTES}),
    );
  } catch (error) {
    context.logger.error({err: error}, 'Sending a sign-in code failed');
    // An unsent code does not count as a send, unless it has failures that must stay counted.
    await context.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.id, row.id), eq(signInCodes.failureCount, 0)));
    throw new RequestError('mail_unavailable', 'The mail server did not accept the message');
  }
}

async function recordAttempt(
  transaction: TransactionContext,
  email: string,
  code: string,
): Promise<{isCorrect: boolean}> {
  const {database, clock} = transaction;
  const recentCodes = await lockRecentCodes(transaction, email);
  checkFailureLimit(recentCodes);
  const [latest] = recentCodes;
  if (
    !latest ||
    latest.failureCount >= MAX_FAILURES_PER_CODE ||
    latest.createdAt <= getDate(clock, -SIGN_IN_CODE_MINUTES * MINUTE_MS)
  ) {
    throw new RequestError('code_expired', 'The address has no valid sign-in code');
  }
  if (latest.codeHash !== hashCode(email, code)) {
    await database
      .update(signInCodes)
      .set({failureCount: latest.failureCount + 1})
      .where(eq(signInCodes.id, latest.id));
    return {isCorrect: false};
  }
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, latest.emailHash));
  return {isCorrect: true};
}

export async function consumeSignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<void> {
  // The error is thrown after the commit, because a rollback would discard the failure count.
  const {isCorrect} = await runTransaction(context, transaction =>
    recordAttempt(transaction, email, code),
  );
  if (!isCorrect) {
    throw new RequestError('code_incorrect', 'code does not match the latest sign-in code');
  }
}

export async function deleteExpiredSignInCodes(context: Context): Promise<void> {
  await context.database
    .delete(signInCodes)
    .where(lte(signInCodes.createdAt, getDate(context.clock, -DAY_MS)));
}
