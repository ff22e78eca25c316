// What a browser has in place of MMKV, NetInfo and the WebView.
import { useRef } from 'react';

/** Each tab is a phone of its own, and a reload is a restart. */
export const tabStorage = {
  getItem: key => sessionStorage.getItem(key),
  setItem: (key, value) => sessionStorage.setItem(key, value),
  removeItem: key => sessionStorage.removeItem(key),
  keys: () => Object.keys(sessionStorage),
};

export const browserConnectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const report = () => listener(navigator.onLine);
    addEventListener('online', report, { signal: subscription.signal });
    addEventListener('offline', report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
};

export function PaymentFrame({ url, returnUrl, onReturn }) {
  const hasReturned = useRef(false);

  // A frame's document is null while it shows another origin: the centre's page.
  function watchForReturn({ currentTarget }) {
    const address = currentTarget.contentDocument?.URL;
    if (hasReturned.current || !address?.startsWith(`${returnUrl}?`)) return;
    hasReturned.current = true;
    onReturn(address);
  }

  return (
    <iframe
      title="Payment page"
      className="payment"
      src={url}
      onLoad={watchForReturn}
    />
  );
}
