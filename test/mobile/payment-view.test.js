// The library's own JavaScript runs here. Events come in where the phone sends them.
import { act, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';

const PAGE = 'https://pay.example.com/?reference=A1';
const RETURN_URL = 'https://api.example.com/payments/return';
const RETURNED = `${RETURN_URL}?orderId=1&result=success`;

const decide = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: decide };
const { PaymentView } = require('../../mobile/src/device/PaymentView');

const on = { onReturn: jest.fn(), onNavigate: jest.fn(), onError: jest.fn() };
const webView = () => screen.UNSAFE_getByType('RNCWebView');
const emit = (event, nativeEvent) =>
  act(() => {
    webView().props[event]({
      nativeEvent,
      persist() {},
      isDefaultPrevented: () => false,
    });
  });

function mayLoad(url) {
  emit('onShouldStartLoadWithRequest', { url });
  return decide.mock.lastCall[0];
}

beforeEach(() => {
  Linking.openURL.mockResolvedValue();
  render(<PaymentView url={PAGE} returnUrl={RETURN_URL} {...on} />);
});

test('opens the centre’s page', () => {
  expect(webView().props.newSource.uri).toBe(PAGE);
});

test('reports the return once, and no error after it', () => {
  expect(mayLoad(RETURNED)).toBe(false);
  emit('onLoadingStart', { url: RETURNED });
  emit('onLoadingError', {});

  expect(on.onReturn.mock.calls).toEqual([[RETURNED]]);
  expect(on.onError).not.toHaveBeenCalled();
});

test('sees a return that it was not asked about', () => {
  emit('onLoadingFinish', { url: RETURNED });

  expect(on.onReturn.mock.calls).toEqual([[RETURNED]]);
});

test.each([
  RETURN_URL,
  `${RETURN_URL}s?result=success`,
  `https://bank.example.net/?next=${RETURNED}`,
])('%s is a page on the way', url => {
  expect(mayLoad(url)).toBe(true);
  emit('onLoadingStart', { url });

  expect(on.onNavigate.mock.calls).toEqual([[url]]);
  expect(on.onReturn).not.toHaveBeenCalled();
});

test.each([
  ['about:srcdoc', true, []],
  ['bank://approve?id=7', false, [['bank://approve?id=7']]],
  [
    'intent://approve?id=7#Intent;package=com.example;scheme=bank;end',
    false,
    [['bank://approve?id=7']],
  ],
  ['file:///receipt.html', false, []],
])('%s loads in the page: %s', (url, loads, opened) => {
  expect(mayLoad(url)).toBe(loads);
  expect(Linking.openURL.mock.calls).toEqual(opened);
});

test.each([
  ['onLoadingError', {}, 1],
  ['onContentProcessDidTerminate', {}, 1],
  ['onHttpError', { statusCode: 502 }, 1],
  ['onHttpError', { statusCode: 409 }, 0],
])('%s %j counts as %i error', (event, details, errors) => {
  emit(event, details);

  expect(on.onError).toHaveBeenCalledTimes(errors);
});
