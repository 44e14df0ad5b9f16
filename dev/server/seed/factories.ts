import {randomUUID} from 'node:crypto';
import {
  openTableSchema,
  type Membership,
  type OpenTableInput,
  type ProfileInput,
  type TableSummary,
  type User,
} from '@feltside/contract';
import {findOrCreateUser, saveProfile} from '../../../server/src/accounts/users';
import {DAY_MS, getDate} from '../../../server/src/clock';
import {createClub, type ClubRow, type ClubValues} from '../../../server/src/clubs/clubs';
import {saveMembership} from '../../../server/src/clubs/memberships';
import {runTransaction, type Context} from '../../../server/src/context';
import {getOnlyRow} from '../../../server/src/database/rows';
import type {EventRow} from '../../../server/src/events/eventSummary';
import {events} from '../../../server/src/events/schema';
import {openCashTable} from '../../../server/src/tables/cashTables';
import {moveChips} from '../../../server/src/wallets/ledger';

// Rows with plausible defaults, for the sample data and for tests.

export async function seedUser(
  context: Context,
  {email, ...profile}: {email: string; displayName: string} & Partial<ProfileInput>,
): Promise<User> {
  const user = await findOrCreateUser(context, email);
  return saveProfile(context, user.id, {
    photoId: null,
    phone: '+54 11 5555 0100',
    country: 'AR',
    language: 'en',
    currency: 'ARS',
    isAdult: true,
    ...profile,
  });
}

export function seedClub(
  context: Context,
  managerId: string,
  values: Partial<ClubValues> = {},
): Promise<ClubRow> {
  return createClub(context, managerId, {
    name: 'River Room',
    address: 'Defensa 1120, San Telmo, Buenos Aires',
    latitude: -34.6208,
    longitude: -58.3714,
    phone: '+541155550120',
    timeZone: 'America/Argentina/Buenos_Aires',
    country: 'AR',
    currency: 'ARS',
    isPrivate: false,
    ...values,
  });
}

export type MemberOptions = Partial<Membership> & {chips?: number};

export function seedMember(
  context: Context,
  clubId: string,
  userId: string,
  {role = 'player', status = 'active', chips = 0}: MemberOptions = {},
): Promise<void> {
  return runTransaction(context, async transaction => {
    await saveMembership(transaction, {clubId, userId, role, status});
    if (chips > 0) {
      await moveChips(transaction, {clubId, userId, kind: 'credit', amount: chips});
    }
  });
}

export async function seedEvent(
  context: Context,
  club: ClubRow,
  values: Partial<EventRow> = {},
): Promise<EventRow> {
  const rows = await context.database
    .insert(events)
    .values({
      clubId: club.id,
      name: 'Friday Deepstack',
      type: 'tournament',
      mode: 'live',
      game: 'holdem',
      status: 'registering',
      buyIn: 5000,
      currency: values.mode === 'online' ? null : club.currency,
      startAt: getDate(context.clock, DAY_MS),
      seatsTotal: 40,
      startingStack: 20_000,
      blindMinutes: 20,
      createdAt: getDate(context.clock),
      ...values,
    })
    .returning();
  return getOnlyRow(rows);
}

export function seedTable(
  context: Context,
  clubId: string,
  values: Partial<OpenTableInput> = {},
): Promise<TableSummary> {
  const defaults = {name: 'Main Game', game: 'holdem', smallBlind: 5, bigBlind: 10, maxSeats: 6};
  const request = openTableSchema.parse({...defaults, ...values});
  return runTransaction(context, transaction =>
    openCashTable(transaction, {clubId, tableId: randomUUID()}, request),
  );
}
