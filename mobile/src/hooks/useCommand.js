import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';
import { useServices } from '../services/ServicesProvider';
import { errorMessage } from '../utils/errors';
import { useToast } from './useToast';

function showFieldErrors(form, errors = {}) {
  const shown = Object.entries(errors).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  shown.forEach(([name, message]) => form.setError(name, { message }));
  return shown.length > 0;
}

/**
 * Something the user asks the server to do. `run(input)` never throws, fails at
 * once offline, and is ignored while an earlier run is under way.
 *
 * A failure goes to its handler in `refusals` (by code), else under the fields
 * of `form`, else to `onError` or into a toast. `onConflict` follows the toast when
 * someone else acted first, so that a dialog whose question is void can close.
 */
export function useCommand({
  send,
  success,
  onSuccess,
  onError,
  onConflict,
  invalidates = [],
  refusals = {},
  form,
}) {
  const { t } = useTranslation();
  const { network } = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();
  const isRunning = useRef(false);

  const { mutate, isPending, variables, error, reset } = useMutation({
    async mutationFn(input) {
      if (network.isOffline()) throw ApiError.offline();
      return send(input);
    },
    onSuccess(reply, input) {
      const message =
        typeof success === 'function' ? success(reply, input) : success;
      if (message) toast.show(message);
      return onSuccess?.(reply, input);
    },
    onError(failure, input) {
      if (refusals[failure.code]) return refusals[failure.code](failure, input);
      if (form && showFieldErrors(form, failure.errors)) return;
      if (onError) return onError(failure);
      toast.showError(errorMessage(t, failure));
      if (failure.status === 409) onConflict?.();
    },
    // A refusal often means that the screen is out of date, so it refreshes too.
    onSettled() {
      isRunning.current = false;
      invalidates.forEach(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      );
    },
  });

  function run(input) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { run, isPending, input: variables, error, reset };
}
