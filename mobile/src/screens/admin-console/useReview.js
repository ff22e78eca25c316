import { MEMBERSHIP_MOVES } from '@otobanko/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import {
  useApi,
  useCommand,
  useLoadedLists,
  useScreenQuery,
  useToast,
} from '../../hooks';

/**
 * One business under review, and the `task` whose dialog is open. `onChanged`
 * follows each change that the reviewer makes.
 *
 * The record refreshes by itself, but `version` stays the one that was opened, or
 * a decision could cover an edit that nobody read. It moves on only once the
 * reviewer is shown what happened `meanwhile`.
 */
export function useReview(businessId, onChanged) {
  const api = useApi();
  const toast = useToast();
  const queryClient = useQueryClient();
  const lists = useLoadedLists();
  const queryKey = queryKeys.businesses.detail(businessId);
  const query = useScreenQuery({
    queryKey,
    queryFn: () => api.admin.get(businessId),
    poll: true,
  });
  const business = query.data;
  const [task, setTask] = useState(null);
  const [meanwhile, setMeanwhile] = useState(null);
  const [version, setVersion] = useState(null);

  if (version === null && business && query.isFetchedAfterMount) {
    setVersion(business.version);
  }

  function close() {
    setTask(null);
    setMeanwhile(null);
  }

  return {
    query,
    business,
    version: version ?? business?.version,
    task,
    meanwhile,
    close,
    open(nextTask) {
      // The last decision's toast would cover this one's dialog.
      toast.hide();
      setTask(nextTask);
    },
    resume: () => setMeanwhile(null),
    async catchUp(refusal) {
      await query.refetch();
      setVersion(refusal.meanwhile.at(-1).version);
      setMeanwhile(refusal.meanwhile);
    },
    async finish(changed) {
      // Left in place, its row would vanish a moment later, from under the thumb.
      if (task in MEMBERSHIP_MOVES) {
        lists.remove(
          queryKeys.businesses.list({ status: business.status }),
          businessId,
        );
      }
      await onChanged(task, changed);
      queryClient.setQueryData(queryKey, changed);
      setVersion(changed.version);
      close();
    },
  };
}

/**
 * The command of the open task, and the props that its dialog shares with the
 * others. `send` is one of the API's calls that take an id and a version.
 */
export function useTask(review, { send, refusals, ...options }) {
  const { t } = useTranslation();
  const { business, version, task } = review;
  const command = useCommand({
    ...options,
    send: input => send(business.id, { ...input, version }),
    success: t(`admin.tasks.${task}.done`, { name: business.name }),
    onSuccess: review.finish,
    invalidates: [queryKeys.businesses.all],
    refusals: { stale: review.catchUp, ...refusals },
  });
  const dialog = {
    title: t(`admin.tasks.${task}.title`),
    subject: business.name,
    message: t(`admin.tasks.${task}.message`),
    confirmLabel: t(`admin.tasks.${task}.label`),
    loading: command.isPending,
    onClose: review.close,
  };
  return [command.run, dialog];
}

/** The same for a task that is one of the membership's moves. */
export function useDecision(review) {
  const api = useApi();
  return useTask(review, {
    send: (id, input) =>
      api.admin.decide(id, { ...input, action: review.task }),
  });
}
