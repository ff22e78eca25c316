/** What to tell the user about a failed call. */
export function errorMessage(t, error) {
  if (error.code === 'too_many_requests' && error.retryAfter) {
    return t('common.retryAfter', { count: Math.ceil(error.retryAfter / 60) });
  }
  return t([`refusals.${error.code}`, 'refusals.server_error'], {
    replace: { ...error },
  });
}
