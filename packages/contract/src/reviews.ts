import * as z from 'zod';
import {clubParamsSchema} from './clubs';
import {createMultilineSchema} from './fields/text';
import {createPageSchema, pageQuerySchema} from './paging';
import {defineRoute} from './route';
import {userReferenceSchema} from './userReference';
import {withMessage} from './validation';

export const MAX_REVIEW_STARS = 5;
export const MAX_REVIEW_LENGTH = 1000;

const reviewSchema = z.object({
  id: z.number(),
  author: userReferenceSchema,
  stars: z.number(),
  text: z.string(),
  updatedAt: z.iso.datetime(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewInputSchema = z.object({
  stars: z.int().min(1, withMessage('stars_required')).max(MAX_REVIEW_STARS),
  text: createMultilineSchema(MAX_REVIEW_LENGTH),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/api/clubs/:clubId/reviews',
    summary: "List a club's reviews, newest first, without those that the user has reported",
    access: 'player',
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/api/clubs/:clubId/review',
    summary: "Create or replace the user's review of a club (members other than managers)",
    access: 'player',
    params: clubParamsSchema,
    body: reviewInputSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/api/clubs/:clubId/review',
    summary: "Delete the user's review of a club",
    access: 'player',
    params: clubParamsSchema,
  }),
  report: defineRoute({
    method: 'PUT',
    path: '/api/reviews/:reviewId/report',
    summary: 'Hide a review from the user and report it to the operator',
    access: 'player',
    params: z.object({reviewId: z.coerce.number<number>().int()}),
  }),
};
