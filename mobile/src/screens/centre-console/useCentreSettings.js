import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { useApi, useCommand, useScreenQuery } from '../../hooks';

export function useCentreSettings() {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.centreSettings,
    queryFn: () => api.centres.settings(),
    poll: true,
  });
}

export function useSettingsChange() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useCommand({
    send: api.centres.updateSettings,
    success: t('console.settings.saved'),
    invalidates: [queryKeys.centreSettings],
    onSuccess: saved =>
      queryClient.setQueryData(queryKeys.centreSettings, saved),
  });
}
