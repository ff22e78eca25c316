import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Both are null until NetInfo knows, which is no reason to show the banner.
const isOnline = ({ isConnected, isInternetReachable }) =>
  isConnected !== false && isInternetReachable !== false;

/** Online means that our own server answers, with any status. */
export function createConnectivity({ baseUrl }) {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(isOnline(state)),
      );
      // iOS reports no network change that happened in the background.
      const foreground = AppState.addEventListener('change', state => {
        if (state === 'active') NetInfo.refresh();
      });

      return () => {
        unsubscribe();
        foreground.remove();
      };
    },
  };
}
