import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { SessionProvider } from './src/auth/SessionProvider';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { InterfaceProvider } from './src/components/InterfaceProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesProvider } from './src/services/ServicesProvider';

/** The host hands in all that differs between a phone, a browser and a test. */
export default function App({ api, storage, connectivity, PaymentView }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider
        api={api}
        storage={storage}
        connectivity={connectivity}
        PaymentView={PaymentView}
      >
        <SessionProvider>
          <InterfaceProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </InterfaceProvider>
        </SessionProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
}
