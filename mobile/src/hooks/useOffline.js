import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesProvider';

export function useOffline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOffline);
}
