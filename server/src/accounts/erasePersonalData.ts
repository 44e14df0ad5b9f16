import type {Profile, User} from '@feltside/contract';
import {and, eq, inArray, isNotNull, isNull, notExists} from 'drizzle-orm';
import {getDate} from '../clock';
import {clubs} from '../clubs/schema';
import type {TransactionContext} from '../context';
import {images} from '../images/schema';
import {invites} from '../invites/schema';
import {notifications} from '../notifications/schema';
import {deleteReviews} from '../reviews/reviews';
import {reviewReports} from '../reviews/schema';
import {ledgerEntries} from '../wallets/schema';
import {hashSecret} from './hashSecret';
import {signInCodes, users} from './schema';

const EMPTY_PERSONAL_COLUMNS = {
  email: null,
  displayName: null,
  photoId: null,
  phone: null,
  country: null,
  currency: null,
};

/** The manager of a home club may have given it their own phone and photo. */
async function removeProfileFromClubs(
  {database}: TransactionContext,
  {phone, photoId}: Profile,
  managedClubIds: string[],
): Promise<void> {
  // Phones are unverified, so a match alone must not change another manager's club.
  await database
    .update(clubs)
    .set({phone: null})
    .where(and(inArray(clubs.id, managedClubIds), eq(clubs.phone, phone)));
  if (photoId !== null) {
    await database.update(clubs).set({logoId: null}).where(eq(clubs.logoId, photoId));
  }
}

/** An open club keeps a logo that the user uploaded. */
async function deleteUploads({database}: TransactionContext, userId: string): Promise<void> {
  const isUpload = eq(images.uploaderId, userId);
  const uploadIds = database.select({id: images.id}).from(images).where(isUpload);
  await database
    .update(clubs)
    .set({logoId: null})
    .where(and(isNotNull(clubs.closedAt), inArray(clubs.logoId, uploadIds)));
  const clubWithLogo = database.select().from(clubs).where(eq(clubs.logoId, images.id));
  await database.delete(images).where(and(isUpload, notExists(clubWithLogo)));
}

async function eraseActivity(transaction: TransactionContext, userId: string): Promise<void> {
  const {database, clock} = transaction;
  await deleteReviews(transaction, {userId});
  await database.delete(reviewReports).where(eq(reviewReports.reporterId, userId));
  await database.delete(notifications).where(eq(notifications.userId, userId));
  await database
    .update(invites)
    .set({revokedAt: getDate(clock)})
    .where(and(eq(invites.createdBy, userId), isNull(invites.revokedAt)));
  await database
    .update(ledgerEntries)
    .set({note: null})
    .where(and(eq(ledgerEntries.userId, userId), isNotNull(ledgerEntries.note)));
}

export async function erasePersonalData(
  transaction: TransactionContext,
  user: User,
  managedClubIds: string[],
): Promise<void> {
  const {database, clock} = transaction;
  await database
    .update(users)
    .set({...EMPTY_PERSONAL_COLUMNS, deletedAt: getDate(clock)})
    .where(eq(users.id, user.id));
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, hashSecret(user.email)));
  if (user.profile) {
    await removeProfileFromClubs(transaction, user.profile, managedClubIds);
  }
  await deleteUploads(transaction, user.id);
  await eraseActivity(transaction, user.id);
}
