import type {Page, Review, ReviewInput} from '@feltside/contract';
import {and, count, desc, eq, notExists, sql, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {toUserReference, userReferenceColumns} from '../accounts/userReference';
import {getDate} from '../clock';
import {requireClub} from '../clubs/clubs';
import {requireMember} from '../clubs/memberships';
import {clubs} from '../clubs/schema';
import type {Context, TransactionContext} from '../context';
import {createPage, filterBeforeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {getOnlyRow} from '../database/rows';
import {RequestError} from '../requestError';
import {reviewReports, reviews} from './schema';

interface ReviewKey {
  clubId: string;
  userId: string;
}

function matchReview({clubId, userId}: ReviewKey): SQL | undefined {
  return and(eq(reviews.clubId, clubId), eq(reviews.userId, userId));
}

/** Locks the club before counting, so that the count includes concurrent reviews. */
export async function updateClubRating(
  {database}: TransactionContext,
  clubId: string,
): Promise<void> {
  await database
    .select({id: clubs.id})
    .from(clubs)
    .where(eq(clubs.id, clubId))
    .for('no key update');
  const totals = await database
    .select({
      ratingSum: sql<number>`coalesce(sum(${reviews.stars}), 0)::integer`,
      ratingCount: count(),
    })
    .from(reviews)
    .where(eq(reviews.clubId, clubId));
  await database.update(clubs).set(getOnlyRow(totals)).where(eq(clubs.id, clubId));
}

export async function findOwnReview(context: Context, key: ReviewKey): Promise<ReviewInput | null> {
  const [review] = await context.database
    .select({stars: reviews.stars, text: reviews.text})
    .from(reviews)
    .where(matchReview(key));
  return review ?? null;
}

export async function listReviews(
  context: Context,
  {clubId, userId, cursor}: ReviewKey & {cursor?: string},
): Promise<Page<Review>> {
  await requireClub(context, clubId);
  const report = context.database
    .select()
    .from(reviewReports)
    .where(and(eq(reviewReports.reviewId, reviews.id), eq(reviewReports.reporterId, userId)));
  const rows = await context.database
    .select({review: reviews, author: userReferenceColumns})
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(
      and(eq(reviews.clubId, clubId), notExists(report), filterBeforeCursor(reviews.id, cursor)),
    )
    .orderBy(desc(reviews.id))
    .limit(PAGE_QUERY_LIMIT);
  const items = rows.map(({review, author}) => ({
    id: review.id,
    author: toUserReference(author),
    stars: review.stars,
    text: review.text,
    updatedAt: review.updatedAt.toISOString(),
  }));
  return createPage(items, review => review.id);
}

export async function saveReview(
  transaction: TransactionContext,
  {clubId, userId, ...input}: ReviewKey & ReviewInput,
): Promise<void> {
  const {role} = await requireMember(transaction, clubId, userId);
  if (role === 'manager') {
    throw new RequestError('review_own_club', `User ${userId} manages club ${clubId}`);
  }
  const now = getDate(transaction.clock);
  await transaction.database
    .insert(reviews)
    .values({clubId, userId, ...input, createdAt: now, updatedAt: now})
    .onConflictDoUpdate({
      target: [reviews.userId, reviews.clubId],
      set: {...input, updatedAt: now},
    });
  await updateClubRating(transaction, clubId);
}

/** Deletes the user's review of one club or, without `clubId`, of every club. */
export async function deleteReviews(
  transaction: TransactionContext,
  {userId, clubId}: {userId: string; clubId?: string},
): Promise<void> {
  const deletedRows = await transaction.database
    .delete(reviews)
    .where(clubId === undefined ? eq(reviews.userId, userId) : matchReview({clubId, userId}))
    .returning({clubId: reviews.clubId});
  for (const reviewedClubId of deletedRows.map(row => row.clubId).sort()) {
    await updateClubRating(transaction, reviewedClubId);
  }
}
