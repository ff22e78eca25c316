import { createStore } from '../utils/store';

const PROBE_EVERY_MS = 3000;

/** Offline means that the phone has no connection, or the server gave no answer. */
export function createNetwork(connectivity) {
  const store = createStore({ isConnected: true, isReachable: true });

  function setReachable(isReachable) {
    if (isReachable !== store.get().isReachable) store.set({ isReachable });
  }

  /**
   * Follows the connection, and calls `probe` until a lost server is back. A probe
   * that fails says nothing: it may time out long after a later one was answered.
   */
  function watch(probe) {
    const probeIfLost = () => {
      const { isConnected, isReachable } = store.get();
      if (!isConnected || isReachable) return;
      probe().then(
        () => setReachable(true),
        error => error.code !== 'offline' && setReachable(true),
      );
    };
    const timer = setInterval(probeIfLost, PROBE_EVERY_MS);
    const unsubscribe = connectivity.subscribe(isConnected => {
      store.set({ isConnected });
      probeIfLost();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return {
    subscribe: store.subscribe,
    isOffline: () => !store.get().isConnected || !store.get().isReachable,
    setReachable,
    watch,
  };
}
