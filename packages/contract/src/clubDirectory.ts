import * as z from 'zod';
import {clubParamsSchema, clubReferenceSchema, membershipSchema, openingHoursSchema} from './clubs';
import {latitudeSchema, longitudeSchema} from './fields/coordinates';
import {createLineSchema} from './fields/text';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';

export const MAX_CLUB_SEARCH_LENGTH = 100;

const pointSchema = z.object({latitude: z.number(), longitude: z.number()});
export type Coordinates = z.infer<typeof pointSchema>;

const clubListingSchema = clubReferenceSchema.extend({
  address: z.string().nullable(),
  /** E.164. */
  phone: z.string().nullable(),
  hours: openingHoursSchema,
  /** The club's UTC offset at the time of the response. */
  utcOffsetMinutes: z.number(),
  isPrivate: z.boolean(),
  /** Null without reviews. */
  ratingAverage: z.number().nullable(),
  ratingCount: z.number(),
});
export type ClubListing = z.infer<typeof clubListingSchema>;

const mapClubSchema = clubListingSchema.extend({
  coordinates: pointSchema,
  /** Whether a game that the user may see is running, or starts today in the club's time zone. */
  activity: z.enum(['now', 'today']).nullable(),
});
export type MapClub = z.infer<typeof mapClubSchema>;

const clubDetailSchema = clubListingSchema.extend({
  /** `phone`, grouped for reading. */
  formattedPhone: z.string().nullable(),
  country: z.string(),
  currency: z.string(),
  membership: membershipSchema.nullable(),
  ownReview: z.object({stars: z.number(), text: z.string()}).nullable(),
});
export type ClubDetail = z.infer<typeof clubDetailSchema>;

const latitudeParamSchema = z.coerce.number<number>().pipe(latitudeSchema);
const longitudeParamSchema = z.coerce.number<number>().pipe(longitudeSchema);

/** `west` is greater than `east` when the area crosses the 180th meridian. */
const mapBoundsSchema = z.object({
  west: longitudeParamSchema,
  south: latitudeParamSchema,
  east: longitudeParamSchema,
  north: latitudeParamSchema,
});
export type MapBounds = z.infer<typeof mapBoundsSchema>;

export function getLongitudeSpan({west, east}: MapBounds): number {
  return west <= east ? east - west : east - west + 360;
}

/** The clubs of one grid cell, in an area with too many clubs to list. */
const clubGroupSchema = z.object({
  coordinates: pointSchema,
  bounds: mapBoundsSchema,
  clubCount: z.number(),
});
export type ClubGroup = z.infer<typeof clubGroupSchema>;

const mapAreaSchema = z.object({clubs: z.array(mapClubSchema), groups: z.array(clubGroupSchema)});
export type MapArea = z.infer<typeof mapAreaSchema>;

const clubFiltersSchema = z.object({
  search: createLineSchema(MAX_CLUB_SEARCH_LENGTH).optional(),
  open: z.literal('now').optional(),
});
export type ClubFilters = z.infer<typeof clubFiltersSchema>;

export const clubDirectoryRoutes = {
  getArea: defineRoute({
    method: 'GET',
    path: '/api/map/clubs',
    summary: 'Get every club in an area, each either listed or counted in a group',
    access: 'player',
    query: clubFiltersSchema.extend(mapBoundsSchema.shape),
    response: mapAreaSchema,
  }),
  listNearest: defineRoute({
    method: 'GET',
    path: '/api/map/nearest-clubs',
    summary: 'List the clubs that have a pin, nearest to a point first',
    access: 'player',
    query: clubFiltersSchema.extend({
      ...pageQuerySchema.shape,
      latitude: latitudeParamSchema,
      longitude: longitudeParamSchema,
    }),
    response: createPageSchema(mapClubSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId',
    summary: "Get a club's public profile, with the user's membership and review",
    access: 'player',
    params: clubParamsSchema,
    response: clubDetailSchema,
  }),
};
