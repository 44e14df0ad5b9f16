import {getImageUrl, type ProfileInput, type User} from '@feltside/contract';
import {and, eq, isNull} from 'drizzle-orm';
import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {getDate} from '../clock';
import {renameMember} from '../clubs/memberships';
import type {Context} from '../context';
import {getOnlyRow, requireRow} from '../database/rows';
import {requireOwnImage} from '../images/images';
import {publishChange} from '../realtime/publishChange';
import {normalizePhone} from './normalizePhone';
import {users} from './schema';

export function toUser(row: typeof users.$inferSelect): User {
  const {id, email, displayName, photoId, phone, country, language, currency} = row;
  if (email === null) {
    throw new Error(`User ${id} is deleted`);
  }
  if (displayName === null || phone === null || country === null || currency === null) {
    return {id, email, profile: null};
  }
  const photoUrl = getImageUrl(photoId);
  const formattedPhone = formatIncompletePhoneNumber(phone);
  return {
    id,
    email,
    profile: {displayName, photoId, photoUrl, phone, formattedPhone, country, language, currency},
  };
}

export async function findOrCreateUser(context: Context, email: string): Promise<User> {
  const rows = await context.database
    .insert(users)
    .values({email, createdAt: getDate(context.clock)})
    .onConflictDoUpdate({target: users.email, set: {email}})
    .returning();
  return toUser(getOnlyRow(rows));
}

export async function saveProfile(
  context: Context,
  userId: string,
  input: ProfileInput,
): Promise<User> {
  const {displayName, photoId, country, language, currency} = input;
  const phone = normalizePhone(input.phone, country);
  if (photoId !== null) {
    await requireOwnImage(context, photoId, userId);
  }
  // Memberships are locked before the user, as they are when the user sits down.
  await renameMember(context, userId, displayName);
  const rows = await context.database
    .update(users)
    .set({displayName, photoId, phone, country, language, currency})
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  publishChange(context, [userId], 'user');
  return toUser(requireRow(rows, `User ${userId}`));
}
