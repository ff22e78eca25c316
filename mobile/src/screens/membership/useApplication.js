import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/queryKeys';
import { useApi, useCommand, useScreenQuery, useServices } from '../../hooks';

export function useApplication() {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.application,
    queryFn: () => api.applications.get(),
    poll: true,
  });
}

export function useSaveApplication({ form, success, onDone }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCommand({
    send: api.applications.update,
    form,
    success,
    invalidates: [queryKeys.application],
    onSuccess(application) {
      queryClient.setQueryData(queryKeys.application, application);
      onDone();
    },
    onConflict: onDone,
    refusals: {
      duplicate_tax_id: ({ code }) =>
        form.setError('taxId', { message: code }, { shouldFocus: true }),
    },
  });
}

/** With an approved business in the profile, the member's screens take over. */
export function useEnterAsMember() {
  const { api, session } = useServices();
  return useCommand({ send: api.auth.profile, onSuccess: session.setProfile });
}
