import {useQuery} from '@tanstack/react-query';
import {fetchPublicConfig} from '../services/config';

export function usePublicConfig() {
  return useQuery({queryKey: ['config'], queryFn: fetchPublicConfig});
}
