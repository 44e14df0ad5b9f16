import type {ClubProfile, ManagedClub} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {normalizePhone} from '../accounts/normalizePhone';
import {
  buildClubSearchText,
  createClub,
  requireClub,
  toClubReference,
  type ClubRow,
  type ClubValues,
} from '../clubs/clubs';
import {lockClub} from '../clubs/lockClub';
import {enforceClubLimit, listActiveMemberIds, requireManager} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import {resolveTimeZone} from '../clubs/timeZone';
import type {Context, TransactionContext} from '../context';
import {requireOwnImage} from '../images/images';
import {publishChange} from '../realtime/publishChange';
import {createFieldError} from '../requestError';

function toClubProfile(club: ClubRow): ClubProfile {
  const {name, logoId, country, hours, timeZone, isPrivate, currency, latitude, longitude} = club;
  return {
    name,
    logoId,
    country,
    address: club.address ?? '',
    location: latitude === null || longitude === null ? null : {latitude, longitude},
    phone: formatIncompletePhoneNumber(club.phone ?? ''),
    hours,
    timeZone,
    isPrivate,
    currency,
    paymentLink: club.paymentLink ?? '',
  };
}

function toClubValues({
  address,
  location,
  phone,
  paymentLink,
  ...profile
}: ClubProfile): ClubValues {
  const timeZone = resolveTimeZone(profile.timeZone);
  if (timeZone === null) {
    throw createFieldError('timeZone', 'time_zone_unknown');
  }
  if (paymentLink !== '' && !URL.canParse(paymentLink)) {
    throw createFieldError('paymentLink', 'payment_link_invalid');
  }
  const pin = address === '' ? null : location;
  return {
    ...profile,
    timeZone,
    address: address || null,
    latitude: pin?.latitude ?? null,
    longitude: pin?.longitude ?? null,
    phone: phone === '' ? null : normalizePhone(phone, profile.country),
    paymentLink: paymentLink || null,
  };
}

export async function getManagedClub(context: Context, clubId: string): Promise<ManagedClub> {
  const club = await requireClub(context, clubId);
  const memberCount = await context.database.$count(
    memberships,
    and(eq(memberships.clubId, clubId), eq(memberships.status, 'active')),
  );
  return {...toClubReference(club), profile: toClubProfile(club), memberCount};
}

/** The client chooses a new club's id, so a retried request updates the club that it created. */
export async function saveClubProfile(
  transaction: TransactionContext,
  {clubId, userId}: {clubId: string; userId: string},
  profile: ClubProfile,
): Promise<void> {
  const {database} = transaction;
  const values = toClubValues(profile);
  await lockClub(transaction, clubId);
  const [club] = await database.select().from(clubs).where(eq(clubs.id, clubId));
  if (profile.logoId !== null && profile.logoId !== club?.logoId) {
    await requireOwnImage(transaction, profile.logoId, userId);
  }
  if (!club) {
    await enforceClubLimit(transaction, userId);
    await createClub(transaction, userId, {...values, id: clubId});
    return;
  }

  await requireManager(transaction, clubId, userId);
  await database
    .update(clubs)
    .set({...values, searchText: buildClubSearchText(values)})
    .where(eq(clubs.id, clubId));
  const memberIds = await listActiveMemberIds(transaction, clubId);
  for (const resource of ['clubs', 'console', 'events', 'wallets'] as const) {
    publishChange(transaction, memberIds, resource);
  }
}
