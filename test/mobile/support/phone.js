import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../../mobile/App';
import { createMemoryStorage } from './memory-storage';

const TICK_MS = 100;
const SCREEN = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Lets replies arrive and animations end, on Jest's clock. */
export async function pass(ms = 5 * TICK_MS) {
  // React draws between ticks, and what it draws may start the next call.
  for (let passed = 0; passed < ms; passed += TICK_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TICK_MS));
  }
}

/** An open dialog is drawn last, so its button wins over one of the same name. */
export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await pass();
}

export const openTab = name => tap(new RegExp(`^${name}`), 'tab');

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export async function signIn(userId) {
  await type('E-mail', `${userId}@example.com`);
  await tap('Send code');
  await type('8-digit code', '12345678');
}

/** Starts the real app on a new phone, and signs in. */
export async function openApp(api, userId) {
  const storage = createMemoryStorage();
  storage.setItem('device/language', '"en"');
  render(
    <SafeAreaProvider initialMetrics={SCREEN}>
      <App
        api={api}
        storage={storage}
        connectivity={{ subscribe: () => () => {} }}
        PaymentView={View}
      />
    </SafeAreaProvider>,
  );
  await pass();
  await signIn(userId);
}
