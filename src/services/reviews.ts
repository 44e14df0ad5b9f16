import {reviewRoutes, type ReviewInput} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchReviews(clubId: string, cursor?: string) {
  return callRoute(reviewRoutes.list, {params: {clubId}, query: {cursor}});
}

export function saveReview(clubId: string, review: ReviewInput) {
  return callRoute(reviewRoutes.save, {params: {clubId}, body: review});
}

export function deleteReview(clubId: string) {
  return callRoute(reviewRoutes.delete, {params: {clubId}});
}

export function reportReview(reviewId: number) {
  return callRoute(reviewRoutes.report, {params: {reviewId}});
}
