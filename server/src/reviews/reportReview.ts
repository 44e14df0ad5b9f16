import {APP_PATHS, buildPath} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {getDate} from '../clock';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {requireRow} from '../database/rows';
import {renderMail} from '../mail/renderMail';
import {reviewReports, reviews} from './schema';

/** Hides the review from the reporter. Only the reporter's first report mails the operator. */
export async function reportReview(
  {database, clock, mailer, logger, settings}: Context,
  {reviewId, reporterId}: {reviewId: number; reporterId: string},
): Promise<void> {
  const rows = await database
    .select({stars: reviews.stars, text: reviews.text, clubId: clubs.id, clubName: clubs.name})
    .from(reviews)
    .innerJoin(clubs, eq(clubs.id, reviews.clubId))
    .where(eq(reviews.id, reviewId));
  const {clubId, ...review} = requireRow(rows, `Review ${reviewId}`);
  const insertedRows = await database
    .insert(reviewReports)
    .values({reviewId, reporterId, createdAt: getDate(clock)})
    .onConflictDoNothing()
    .returning();
  if (insertedRows.length === 0) {
    return;
  }

  const link = settings.PUBLIC_URL + buildPath(APP_PATHS.club, {clubId});
  const operator = {email: settings.OPERATOR_EMAIL, language: 'en'} as const;
  await mailer
    .sendMail(renderMail('reviewReport', operator, {...review, reviewId, reporterId, link}))
    .catch((error: Error) =>
      logger.error(error, `The report of review ${reviewId} was not mailed`),
    );
}
