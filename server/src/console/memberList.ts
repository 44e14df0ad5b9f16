import {normalizeSearchText, type Member, type Page} from '@feltside/contract';
import {and, eq, sql, type Column, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import * as z from 'zod';
import {users} from '../accounts/schema';
import {matchActiveMember} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, decodeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {requireRow} from '../database/rows';
import {requesterColumns, toRequester} from '../requests/requester';
import {wallets} from '../wallets/schema';

const cursorUsers = alias(users, 'cursor_users');

/** `normalizeSearchText` in SQL. The ICU collation folds case in any script and database locale. */
function foldName(name: Column): SQL {
  const unaccented = sql`regexp_replace(normalize(${name}, NFKD), '[\u0300-\u036f]', '', 'g')`;
  return sql`lower(${unaccented} COLLATE "und-x-icu")`;
}

function filterAfterCursor({database}: Context, cursor: string): SQL {
  const sortKey = database
    .select({name: foldName(cursorUsers.displayName), id: cursorUsers.id})
    .from(cursorUsers)
    .where(eq(cursorUsers.id, decodeCursor(cursor, z.uuid())));
  return sql`(${foldName(users.displayName)}, ${users.id}) > ${sortKey}`;
}

function selectMembers({database}: Context, clubId: string) {
  return database
    .select({user: requesterColumns, membership: memberships, balance: wallets.balance})
    .from(users)
    .innerJoin(memberships, matchActiveMember(clubId, users.id))
    .leftJoin(wallets, and(eq(wallets.clubId, clubId), eq(wallets.userId, users.id)));
}

type MemberRow = Awaited<ReturnType<typeof selectMembers>>[number];

function toMember({user, membership, balance}: MemberRow): Member {
  return {
    ...toRequester(user),
    role: membership.role,
    balance: balance ?? 0,
    joinedAt: membership.createdAt.toISOString(),
  };
}

export async function listMembers(
  context: Context,
  {clubId, search, cursor}: {clubId: string; search: string; cursor?: string},
): Promise<Page<Member>> {
  const name = foldName(users.displayName);
  const rows = await selectMembers(context, clubId)
    .where(
      and(
        sql`strpos(${name}, ${normalizeSearchText(search)}) > 0`,
        cursor === undefined ? undefined : filterAfterCursor(context, cursor),
      ),
    )
    .orderBy(name, users.id)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map(toMember), member => member.id);
}

export async function getMember(context: Context, clubId: string, userId: string): Promise<Member> {
  const rows = await selectMembers(context, clubId).where(eq(users.id, userId));
  return toMember(requireRow(rows, `Member ${userId}`));
}
