import * as z from 'zod';
import {idSchema} from './fields/id';

export const MEMBER_ROLES = ['player', 'manager'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

/** A `removed` member needs approval to return, even to a public club. */
export const MEMBERSHIP_STATUSES = ['requested', 'active', 'rejected', 'removed'] as const;

export const membershipSchema = z.object({
  role: z.enum(MEMBER_ROLES),
  status: z.enum(MEMBERSHIP_STATUSES),
});
export type Membership = z.infer<typeof membershipSchema>;

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/**
 * Times are `HH:mm` in the club's time zone. A missing day is closed. A `close` at or before
 * `open` falls on the next day.
 */
export const openingHoursSchema = z.partialRecord(
  z.enum(WEEKDAYS),
  z.object({open: timeOfDaySchema, close: timeOfDaySchema}),
);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const clubParamsSchema = z.object({clubId: idSchema});

/** The fields that identify a club inside another resource. */
export const clubReferenceSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  logoUrl: z.string().nullable(),
});
export type ClubReference = z.infer<typeof clubReferenceSchema>;
