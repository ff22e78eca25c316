import { useSyncExternalStore } from 'react';

export const useStore = (store, select = state => state) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()));
