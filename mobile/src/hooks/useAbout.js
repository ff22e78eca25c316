import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useApi } from '../services/ServicesProvider';

/** The distributor's `{supportEmail, privacyUrl}`, once they are known. */
export function useAbout() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.about,
    queryFn: () => api.service.about(),
    staleTime: Infinity,
  }).data;
}
