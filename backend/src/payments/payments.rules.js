// Only a signed callback makes an attempt `succeeded`, and nothing unmakes it.

/** What the buyer's browser saw when the payment view closed. */
export function afterRedirect({ state, awaitsCallback }, result, isLatest) {
  if (state === 'succeeded' || state === 'failed') return {};
  if (result === 'failure') return { state: 'failed' };
  // A buyer who took longer than the lapse may still have paid: wait for the callback.
  if (result === 'success')
    return isLatest && !awaitsCallback
      ? { state: 'started', awaitsCallback: true }
      : {};
  return awaitsCallback ? {} : { state: 'abandoned' };
}

/** What the centre's server says. Callbacks repeat, and arrive in any order. */
export function afterCallback({ state }, { result, centreReference }) {
  if (state === 'succeeded') return {};
  return {
    state: result === 'success' ? 'succeeded' : 'failed',
    centreReference,
  };
}

function statusOfLatest({ state, awaitsCallback }) {
  if (state === 'failed') return 'failed';
  return state === 'started' && awaitsCallback ? 'pending' : 'unpaid';
}

/** An order's payment follows from its attempts, oldest first. */
export function paymentOf(attempts) {
  const timesPaid = attempts.filter(
    attempt => attempt.state === 'succeeded',
  ).length;
  return {
    timesPaid,
    paymentStatus: timesPaid > 0 ? 'paid' : statusOfLatest(attempts.at(-1)),
  };
}
