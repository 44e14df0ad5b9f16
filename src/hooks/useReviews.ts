import type {ReviewInput} from '@feltside/contract';
import {useMutation} from '@tanstack/react-query';
import {invalidateResources} from '../services/queryClient';
import {deleteReview, fetchReviews, reportReview, saveReview} from '../services/reviews';
import {usePagedQuery} from './usePagedQuery';

function invalidateClubs(): Promise<void> {
  return invalidateResources('clubs');
}

export function useReviews(clubId: string) {
  return usePagedQuery(['clubs', 'reviews', clubId], cursor => fetchReviews(clubId, cursor));
}

export function useSaveReview(clubId: string) {
  return useMutation({
    mutationFn: (review: ReviewInput) => saveReview(clubId, review),
    onSuccess: invalidateClubs,
  });
}

export function useDeleteReview(clubId: string) {
  return useMutation({mutationFn: () => deleteReview(clubId), onSuccess: invalidateClubs});
}

export function useReportReview() {
  return useMutation({mutationFn: reportReview, onSuccess: invalidateClubs});
}
