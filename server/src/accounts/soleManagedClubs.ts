import type {ClubReference} from '@feltside/contract';
import {and, eq, ne, notExists} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {clubReferenceColumns, toClubReference} from '../clubs/clubs';
import {matchActiveMember} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import type {Context} from '../context';

const otherMembers = alias(memberships, 'other_members');

export async function listSoleManagedClubs(
  {database}: Context,
  userId: string,
): Promise<ClubReference[]> {
  const otherManager = database
    .select()
    .from(otherMembers)
    .where(
      and(
        eq(otherMembers.clubId, clubs.id),
        ne(otherMembers.userId, userId),
        eq(otherMembers.role, 'manager'),
        eq(otherMembers.status, 'active'),
      ),
    );
  const rows = await database
    .select(clubReferenceColumns)
    .from(clubs)
    .innerJoin(memberships, matchActiveMember(clubs.id, userId))
    .where(and(eq(memberships.role, 'manager'), notExists(otherManager)))
    .orderBy(clubs.name);
  return rows.map(toClubReference);
}
