import type {BookingPeriod, BookingSummary, Registration} from '@feltside/contract';
import {useBookings} from '../../hooks/useBookings';
import {useRegistrations} from '../../hooks/useTournaments';
import {mergeByStart} from './mergeByStart';

/** Live bookings and online registrations, as one paged query. */
export function useBookingsAndRegistrations(period: BookingPeriod) {
  const bookingsQuery = useBookings(period);
  const queries = [bookingsQuery, useRegistrations(period)];
  const unloadedQuery = queries.find(query => query.data === undefined);
  const unfinishedQueries = queries.filter(query => query.hasNextPage);
  return {
    data: unloadedQuery ? undefined : mergeByStart<BookingSummary | Registration>(queries, period),
    error: queries.find(query => query.error)?.error ?? null,
    fetchStatus: (unloadedQuery ?? bookingsQuery).fetchStatus,
    hasNextPage: unfinishedQueries.length > 0,
    isFetchingNextPage: queries.some(query => query.isFetchingNextPage),
    isFetchNextPageError: queries.some(query => query.isFetchNextPageError),
    fetchNextPage: () => Promise.all(unfinishedQueries.map(query => query.fetchNextPage())),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
