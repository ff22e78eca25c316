import { useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

// An address outside this list would never reach `shouldLoad`.
const EVERY_ORIGIN = ['*'];
const WEB_PAGE = /^https?:/i;
const INLINE_CONTENT = /^(about|blob|data|javascript):/i;
const LOCAL_FILE = /^(content|file):/i;
// Android pages name an app as "intent://path#Intent;scheme=bank;…;end".
const ANDROID_INTENT = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/;

function openBankApp(address) {
  const link = address.replace(ANDROID_INTENT, '$2:$1');
  if (LOCAL_FILE.test(link)) return;
  // Without the bank's app the page stays open, for its other ways to confirm.
  Linking.openURL(link).catch(() => {});
}

/** A centre's payment page, through 3-D Secure and back to `returnUrl`. */
export function PaymentView({ url, returnUrl, onReturn, onNavigate, onError }) {
  const hasReturned = useRef(false);
  const isReturn = address => address.startsWith(`${returnUrl}?`);

  function finish(address) {
    if (hasReturned.current) return;
    hasReturned.current = true;
    onReturn(address);
  }

  function fail() {
    if (!hasReturned.current) onError();
  }

  function shouldLoad({ url: address }) {
    if (isReturn(address)) {
      finish(address);
      return false;
    }
    if (WEB_PAGE.test(address) || INLINE_CONTENT.test(address)) return true;
    openBankApp(address);
    return false;
  }

  // Android does not ask `shouldLoad` about the first page or about a POST.
  function follow({ url: address }) {
    if (isReturn(address)) finish(address);
    else if (WEB_PAGE.test(address)) onNavigate(address);
  }

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={shouldLoad}
      onNavigationStateChange={follow}
      // A bank's new window loads in this one. `onOpenWindow` would give only
      // its address, and lose the form that 3-D Secure posts to it.
      setSupportMultipleWindows={false}
      javaScriptCanOpenWindowsAutomatically
      startInLoadingState
      renderError={() => null}
      onError={fail}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && fail()}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
