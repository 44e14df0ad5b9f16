import {MEMBER_ROLES, MEMBERSHIP_STATUSES, type OpeningHours} from '@feltside/contract';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {timestamptz, uuidPrimaryKey} from '../database/columns';
import {images} from '../images/schema';

export const clubs = pgTable(
  'clubs',
  {
    id: uuidPrimaryKey(),
    name: text().notNull(),
    logoId: uuid().references(() => images.id),
    /** A home or online club has no address and no coordinates. */
    address: text(),
    latitude: doublePrecision(),
    longitude: doublePrecision(),
    /** `normalizeSearchText` of the name and address. */
    searchText: text().notNull(),
    phone: text(),
    hours: jsonb().$type<OpeningHours>().notNull().default({}),
    /** An IANA name, such as Europe/Madrid. */
    timeZone: text().notNull(),
    country: text().notNull(),
    currency: text().notNull(),
    isPrivate: boolean().notNull(),
    paymentLink: text(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    /** A closed club is listed nowhere, and all of its memberships are `removed`. */
    closedAt: timestamptz(),
  },
  table => [
    index().on(table.logoId),
    index().on(table.country),
    index('clubs_location').using('gist', sql`point(${table.longitude}, ${table.latitude})`),
  ],
);

/** The columns of a row that belongs to one user at one club. */
export const memberKeyColumns = {
  clubId: uuid()
    .notNull()
    .references(() => clubs.id),
  userId: uuid()
    .notNull()
    .references(() => users.id),
};

export const memberships = pgTable(
  'memberships',
  {
    ...memberKeyColumns,
    role: text({enum: MEMBER_ROLES}).notNull(),
    status: text({enum: MEMBERSHIP_STATUSES}).notNull(),
    /** `normalizeSearchText` of the user's display name. */
    searchName: text().notNull(),
    /** When the user last joined or asked to, and the invite that they followed. */
    requestedAt: timestamptz(),
    inviteId: bigint({mode: 'number'}),
    createdAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({columns: [table.clubId, table.userId]}),
    index().on(table.userId),
    index('memberships_by_name')
      .on(table.clubId, sql`${table.searchName} COLLATE "und-x-icu"`, table.userId)
      .where(sql`${table.status} = 'active'`),
    index('memberships_managers')
      .on(table.clubId)
      .where(sql`${table.role} = 'manager'`),
    index('memberships_requested')
      .on(table.clubId, table.requestedAt, table.userId)
      .where(sql`${table.status} = 'requested'`),
  ],
);
