import {getImageUrl, type ClubDetail, type ClubListing} from '@feltside/contract';
import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import {getDate} from '../clock';
import {getRatingAverage, requireClub, type ClubRow} from '../clubs/clubs';
import {findMembership} from '../clubs/memberships';
import {clubs} from '../clubs/schema';
import {getUtcOffsetMinutes} from '../clubs/timeZone';
import type {Context} from '../context';
import {findOwnReview} from '../reviews/reviews';

/** The selection that `toClubListing` takes. */
export const clubListingColumns = {
  id: clubs.id,
  name: clubs.name,
  logoId: clubs.logoId,
  address: clubs.address,
  phone: clubs.phone,
  hours: clubs.hours,
  timeZone: clubs.timeZone,
  isPrivate: clubs.isPrivate,
  ratingSum: clubs.ratingSum,
  ratingCount: clubs.ratingCount,
};

export function toClubListing(
  club: Pick<ClubRow, keyof typeof clubListingColumns>,
  now: Date,
): ClubListing {
  return {
    id: club.id,
    name: club.name,
    logoUrl: getImageUrl(club.logoId),
    address: club.address,
    phone: club.phone,
    hours: club.hours,
    utcOffsetMinutes: getUtcOffsetMinutes(club.timeZone, now),
    isPrivate: club.isPrivate,
    ratingAverage: getRatingAverage(club),
    ratingCount: club.ratingCount,
  };
}

export async function getClubDetail(
  context: Context,
  clubId: string,
  userId: string,
): Promise<ClubDetail> {
  const club = await requireClub(context, clubId);
  return {
    ...toClubListing(club, getDate(context.clock)),
    formattedPhone: club.phone && formatIncompletePhoneNumber(club.phone),
    country: club.country,
    currency: club.currency,
    membership: await findMembership(context, clubId, userId),
    ownReview: await findOwnReview(context, {clubId, userId}),
  };
}
