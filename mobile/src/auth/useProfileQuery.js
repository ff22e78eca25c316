import { replaceEqualDeep } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { useServices } from '../services/ServicesProvider';
import { useProfile } from './SessionProvider';

/** The options of the query that keeps `useProfile()` current. */
export function useProfileQuery() {
  const { api, session } = useServices();
  return {
    queryKey: queryKeys.profile,
    enabled: Boolean(useProfile()),
    async queryFn() {
      const profile = await api.auth.profile();
      session.setProfile(replaceEqualDeep(session.get().profile, profile));
      return profile;
    },
  };
}
