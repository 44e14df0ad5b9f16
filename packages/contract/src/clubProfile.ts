import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema, openingHoursSchema} from './clubs';
import {phoneSchema} from './fields/contact';
import {latitudeSchema, longitudeSchema} from './fields/coordinates';
import {idSchema} from './fields/id';
import {countrySchema, currencySchema} from './fields/locale';
import {createLineSchema, createRequiredLineSchema} from './fields/text';
import {defineRoute} from './route';
import {withMessage} from './validation';

const HTTPS_LINK = /^https:\/\/([a-z0-9-]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i;

const paymentLinkSchema = createLineSchema(500)
  .overwrite(link => (link === '' || /^\w+:/.test(link) ? link : `https://${link}`))
  .refine(link => link === '' || HTTPS_LINK.test(link), withMessage('payment_link_invalid'));

const optionalPhoneSchema = z
  .string()
  .trim()
  .overwrite(phone => phoneSchema.safeParse(phone).data ?? phone)
  .refine(
    phone => phone === '' || phoneSchema.safeParse(phone).success,
    withMessage('phone_invalid'),
  );

const locationSchema = z.object({latitude: latitudeSchema, longitude: longitudeSchema});

/** An empty address, phone or payment link means that the club has none. */
export const clubProfileSchema = z
  .object({
    name: createRequiredLineSchema(60),
    logoId: idSchema.nullable(),
    country: countrySchema,
    address: createLineSchema(160),
    /** Ignored without an address. */
    location: locationSchema.nullable(),
    phone: optionalPhoneSchema,
    hours: openingHoursSchema,
    timeZone: createRequiredLineSchema(64),
    isPrivate: z.boolean(),
    currency: currencySchema,
    paymentLink: paymentLinkSchema,
  })
  .refine(profile => profile.address === '' || profile.location !== null, {
    path: ['location'],
    ...withMessage('pin_required'),
  });
export type ClubProfile = z.infer<typeof clubProfileSchema>;

const managedClubSchema = clubReferenceSchema.extend({
  profile: clubProfileSchema,
  memberCount: z.number(),
});
export type ManagedClub = z.infer<typeof managedClubSchema>;

export const clubProfileRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/profile',
    summary: "Get a club's editable profile (managers)",
    access: 'player',
    params: clubParamsSchema,
    response: managedClubSchema,
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/profile',
    summary: "Create a club with a new uuid, or replace a club's profile (managers)",
    access: 'player',
    params: clubParamsSchema,
    body: clubProfileSchema,
  }),
  close: defineRoute({
    method: 'POST',
    path: '/api/clubs/:clubId/close',
    summary: 'Close a club for good, with its tables, events and requests (managers)',
    access: 'player',
    params: clubParamsSchema,
  }),
  listTimeZones: defineRoute({
    method: 'GET',
    path: '/api/time-zones',
    summary: 'List the IANA time zones with their current offsets',
    access: 'player',
    response: z.array(z.object({name: z.string(), utcOffsetMinutes: z.number()})),
  }),
};
