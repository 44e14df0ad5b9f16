import {getImageUrl, normalizeSearchText, type ClubReference} from '@feltside/contract';
import {and, eq, isNull} from 'drizzle-orm';
import {getDate} from '../clock';
import {runTransaction, type Context} from '../context';
import {getOnlyRow, requireRow} from '../database/rows';
import {saveMembership} from './memberships';
import {clubs} from './schema';

export type ClubRow = typeof clubs.$inferSelect;
export type ClubValues = Omit<typeof clubs.$inferInsert, 'searchText' | 'createdAt'>;

/** The selection that `toClubReference` takes. */
export const clubReferenceColumns = {id: clubs.id, name: clubs.name, logoId: clubs.logoId};

export function toClubReference(club: Pick<ClubRow, 'id' | 'name' | 'logoId'>): ClubReference {
  return {id: club.id, name: club.name, logoUrl: getImageUrl(club.logoId)};
}

export function getRatingAverage(club: Pick<ClubRow, 'ratingSum' | 'ratingCount'>): number | null {
  return club.ratingCount === 0 ? null : club.ratingSum / club.ratingCount;
}

export function buildClubSearchText(club: Pick<ClubValues, 'name' | 'address'>): string {
  return normalizeSearchText(`${club.name} ${club.address ?? ''}`);
}

/** A closed club is reported as not found. */
export async function requireClub(context: Context, clubId: string): Promise<ClubRow> {
  const rows = await context.database
    .select()
    .from(clubs)
    .where(and(eq(clubs.id, clubId), isNull(clubs.closedAt)));
  return requireRow(rows, `Club ${clubId}`);
}

export function createClub(
  context: Context,
  managerId: string,
  values: ClubValues,
): Promise<ClubRow> {
  return runTransaction(context, async transaction => {
    const rows = await transaction.database
      .insert(clubs)
      .values({
        ...values,
        searchText: buildClubSearchText(values),
        createdAt: getDate(context.clock),
      })
      .returning();
    const club = getOnlyRow(rows);
    await saveMembership(transaction, {
      clubId: club.id,
      userId: managerId,
      role: 'manager',
      status: 'active',
    });
    return club;
  });
}
