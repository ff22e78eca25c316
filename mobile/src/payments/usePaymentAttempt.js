import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { queryKeys } from '../api/queryKeys';
import { useApi, useCommand } from '../hooks';

/** One attempt for as long as the screen is open. Leaving without a result abandons it. */
export function usePaymentAttempt(orderId, onDone) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [attempt, setAttempt] = useState(null);

  const start = useCommand({
    send: () => api.payments.start(orderId),
    onSuccess: setAttempt,
    onConflict: onDone,
  });
  const close = useCommand({
    send: result => api.payments.close(orderId, attempt.reference, result),
    invalidates: [queryKeys.orders.all],
    onSuccess(order, result) {
      queryClient.setQueryData(queryKeys.orders.detail(orderId), order);
      if (result !== 'none') onDone();
    },
  });

  const onOpen = useEffectEvent(() => start.run());
  const onLeave = useEffectEvent(() => {
    if (attempt && (!close.input || close.error))
      close.run(close.input ?? 'none');
  });
  useEffect(() => {
    onOpen();
    return () => onLeave();
  }, []);

  return {
    attempt,
    start,
    close,
    finish: result => (result === 'none' ? onDone() : close.run(result)),
  };
}
