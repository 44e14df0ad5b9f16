import {normalizeSearchText, type Member, type Page} from '@feltside/contract';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {users} from '../accounts/schema';
import {userReferenceColumns, toUserReference} from '../accounts/userReference';
import {matchActiveMember} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, decodeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {requireRow} from '../database/rows';
import {wallets} from '../wallets/schema';

/** Matches the memberships_by_name index. ICU sorts any script alike in every database locale. */
const SORT_NAME = sql`${memberships.searchName} COLLATE "und-x-icu"`;

// PostgreSQL refuses NUL in text.
const sortKeySchema = z.tuple([z.string().refine(name => !name.includes('\0')), z.uuid()]);

function filterAfterCursor(cursor: string): SQL {
  const [searchName, userId] = decodeCursor(cursor, sortKeySchema);
  return sql`(${SORT_NAME}, ${memberships.userId}) > (${searchName}, ${userId})`;
}

function selectMembers({database}: Context, clubId: string) {
  return database
    .select({user: userReferenceColumns, membership: memberships, balance: wallets.balance})
    .from(users)
    .innerJoin(memberships, matchActiveMember(clubId, users.id))
    .leftJoin(wallets, and(eq(wallets.clubId, clubId), eq(wallets.userId, users.id)));
}

type MemberRow = Awaited<ReturnType<typeof selectMembers>>[number];

function toMember({user, membership, balance}: MemberRow): Member {
  return {
    ...toUserReference(user),
    role: membership.role,
    balance: balance ?? 0,
    joinedAt: membership.createdAt.toISOString(),
  };
}

export async function listMembers(
  context: Context,
  {clubId, search, cursor}: {clubId: string; search: string; cursor?: string},
): Promise<Page<Member>> {
  const rows = await selectMembers(context, clubId)
    .where(
      and(
        search
          ? sql`strpos(${memberships.searchName}, ${normalizeSearchText(search)}) > 0`
          : undefined,
        cursor === undefined ? undefined : filterAfterCursor(cursor),
      ),
    )
    .orderBy(SORT_NAME, memberships.userId)
    .limit(PAGE_QUERY_LIMIT);
  const page = createPage(rows, ({membership}) => [membership.searchName, membership.userId]);
  return {...page, items: page.items.map(toMember)};
}

export async function getMember(context: Context, clubId: string, userId: string): Promise<Member> {
  const rows = await selectMembers(context, clubId).where(eq(users.id, userId));
  return toMember(requireRow(rows, `Member ${userId}`));
}
