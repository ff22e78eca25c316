import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { queryKeys } from '../api/queryKeys';
import { useApi, useCommand } from '../hooks';

const REPORT_AGAIN_MS = 3000;
const REPORT_TRIES = 20;

/** One attempt for as long as the screen is open. Leaving without a result abandons it. */
export function usePaymentAttempt(orderId, onDone) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [attempt, setAttempt] = useState(null);
  const isOpen = useRef(false);

  const reread = () =>
    void queryClient.invalidateQueries({ queryKey: queryKeys.orders.all });
  const leave = () => isOpen.current && onDone();

  const report = useMutation({
    mutationFn: result =>
      api.payments.close(orderId, attempt.reference, result),
    // Until the server has the result, the order offers to pay a second time. So
    // this one call goes on trying, even after the buyer has left the screen.
    networkMode: 'online',
    retry: (failures, error) => !error.isRefusal && failures < REPORT_TRIES,
    retryDelay: REPORT_AGAIN_MS,
    onSuccess: order =>
      queryClient.setQueryData(queryKeys.orders.detail(orderId), order),
    onSettled() {
      reread();
      leave();
    },
  });
  // If this one is lost, the attempt lapses by itself.
  const abandon = useMutation({
    mutationFn: ({ reference }) =>
      api.payments.close(orderId, reference, 'none'),
    onSettled: reread,
  });
  const start = useCommand({
    send: () => api.payments.start(orderId),
    onSuccess: started =>
      isOpen.current ? setAttempt(started) : abandon.mutate(started),
    onConflict: leave,
  });

  const onOpen = useEffectEvent(() => {
    isOpen.current = true;
    start.run();
  });
  const onLeave = useEffectEvent(() => {
    isOpen.current = false;
    if (attempt && report.isIdle) abandon.mutate(attempt);
  });
  useEffect(() => {
    onOpen();
    return () => onLeave();
  }, []);

  return {
    attempt,
    start,
    hasResult: !report.isIdle,
    isUnreported: report.isPaused || report.failureCount > 0,
    finish: result => (result === 'none' ? leave() : report.mutate(result)),
  };
}
