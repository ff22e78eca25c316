import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { useApi, useCommand, useLoadedLists, usePagedQuery } from '../../hooks';

/** Its `firstPage` also holds the seats: `used` and `limit`. */
export function useSubUsers() {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.subUsers,
    fetchPage: api.subUsers.list,
  });
}

export function useInvite(form, onDone) {
  const { t } = useTranslation();
  const api = useApi();
  return useCommand({
    send: api.subUsers.invite,
    form,
    success: ({ email }) => t('account.subUsers.invite.done', { email }),
    invalidates: [queryKeys.subUsers],
    refusals: {
      email_taken: ({ code }) => form.setError('email', { message: code }),
      sub_user_limit: ({ limit }) =>
        form.setError('root', {
          message: t('refusals.sub_user_limit', { limit }),
        }),
    },
    onSuccess: onDone,
  });
}

/** `run` takes `{id, active}`. */
export function useActivation(onDone) {
  const { t } = useTranslation();
  const api = useApi();
  const lists = useLoadedLists();
  return useCommand({
    send: ({ id, active }) => api.subUsers.setActive(id, active),
    success: ({ name, active }) =>
      active
        ? t('account.subUsers.reactivate.done', { name })
        : t('account.subUsers.deactivate.done', { name }),
    invalidates: [queryKeys.subUsers],
    onSuccess(user) {
      lists.update(queryKeys.subUsers, user.id, user);
      onDone();
    },
  });
}
