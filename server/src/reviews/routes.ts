import {reviewRoutes} from '@feltside/contract';
import {runTransaction, type Context} from '../context';
import {RATE_LIMITS} from '../http/limits';
import type {Router} from '../http/router';
import {reportReview} from './reportReview';
import {deleteReviews, listReviews, saveReview} from './reviews';

export function registerReviewRoutes(router: Router, context: Context): void {
  router.add(reviewRoutes.list, ({user, params, query}) =>
    listReviews(context, {...params, ...query, userId: user.id}),
  );

  router.add(reviewRoutes.save, ({user, params, body}) =>
    runTransaction(context, transaction =>
      saveReview(transaction, {...params, ...body, userId: user.id}),
    ),
  );

  router.add(reviewRoutes.delete, ({user, params}) =>
    runTransaction(context, transaction =>
      deleteReviews(transaction, {...params, userId: user.id}),
    ),
  );

  router.add(
    reviewRoutes.report,
    ({user, params}) => reportReview(context, {...params, reporterId: user.id}),
    {rateLimit: RATE_LIMITS.reviewReport},
  );
}
