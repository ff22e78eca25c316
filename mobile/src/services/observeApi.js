const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

/** The same calls, whose outcomes also drive the offline banner and expiry. */
export function observeApi(resources, { session, network }) {
  const observe =
    call =>
    async (...args) => {
      const userId = session.userId();
      try {
        const reply = await call(...args);
        network.setReachable(true);
        return reply;
      } catch (error) {
        network.setReachable(error.code !== 'offline');
        if (error.code === 'unauthenticated' && session.userId() === userId) {
          session.expire();
        }
        throw error;
      }
    };
  return mapValues(resources, calls => mapValues(calls, observe));
}
