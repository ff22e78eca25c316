import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from '../../mobile/src/device/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function subscribe() {
  const listener = jest.fn();
  const connectivity = createConnectivity({
    baseUrl: 'https://api.example.com',
  });
  return { listener, unsubscribe: connectivity.subscribe(listener) };
}

test('probes our own server, and takes any answer as a connection', async () => {
  subscribe();
  const [settings] = NetInfo.configure.mock.lastCall;

  expect(settings.reachabilityUrl).toBe('https://api.example.com/health');
  expect(settings.useNativeReachability).toBe(false);
  expect(await settings.reachabilityTest({ status: 500 })).toBe(true);
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'connected %s and reachable %s is online: %s',
  (isConnected, isInternetReachable, isOnline) => {
    const { listener } = subscribe();
    const [report] = NetInfo.addEventListener.mock.lastCall;
    report({ isConnected, isInternetReachable });

    expect(listener.mock.calls).toEqual([[isOnline]]);
  },
);

test('looks again on returning to the foreground', () => {
  subscribe();
  const [, report] = AppState.addEventListener.mock.lastCall;
  report('background');
  report('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing drops both listeners', () => {
  subscribe().unsubscribe();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
  expect(
    AppState.addEventListener.mock.results[0].value.remove,
  ).toHaveBeenCalled();
});
