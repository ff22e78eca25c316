import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  createPersistOptions,
  PERSISTED_KEYS,
} from '../storage/queryPersistence';
import { useServices } from './ServicesProvider';

function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => !error.isRefusal && failures < 1 },
      // By default a mutation made offline would wait and fire later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  PERSISTED_KEYS.forEach(key =>
    client.setQueryDefaults(key, { gcTime: Infinity }),
  );
  return client;
}

function followForeground(setFocused) {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** One user's server data: cached, and refreshed on foreground and on reconnect. */
export function QueryProvider({ storage, children }) {
  const { network } = useServices();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));

  useEffect(() => {
    focusManager.setEventListener(followForeground);
    onlineManager.setEventListener(setOnline => {
      const report = () => setOnline(!network.isOffline());
      report();
      return network.subscribe(report);
    });
  }, [network]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
