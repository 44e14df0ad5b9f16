import {useQuery} from '@tanstack/react-query';
import {fetchClub} from '../services/clubDirectory';

export function useClub(clubId: string) {
  return useQuery({queryKey: ['clubs', 'detail', clubId], queryFn: () => fetchClub(clubId)});
}
