import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { useApi, useCommand } from '../../hooks';

export function useAddressRemoval({ id }, onDone) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useCommand({
    send: () => api.addresses.remove(id),
    success: t('account.addresses.remove.done'),
    invalidates: [queryKeys.addresses],
    onSuccess() {
      queryClient.setQueryData(queryKeys.addresses, all =>
        all.filter(address => address.id !== id),
      );
      onDone();
    },
  });
}
