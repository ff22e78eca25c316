import { useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { ToastContext } from '../hooks';
import { colors, paperTheme } from '../theme';
import { Icon } from './Icon';
import { Toast } from './Toast';

const PAPER_SETTINGS = { icon: props => <Icon {...props} /> };

/** The theme, and the layers: screens, dialogs, then the toast, all above the keyboard. */
export function InterfaceProvider({ children }) {
  const [toast, setToast] = useState(null);
  const controls = useMemo(() => {
    const replace = next =>
      setToast(last => ({ ...next, id: (last?.id ?? 0) + 1 }));
    return {
      show: (message, action) => replace({ message, action }),
      showError: message => replace({ message, isError: true }),
      hide: () => setToast(null),
      hideAction: () => setToast(last => (last?.action ? null : last)),
    };
  }, []);

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <ToastContext value={controls}>
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <View style={styles.page}>
            <Portal.Host>{children}</Portal.Host>
            {toast && (
              <Toast key={toast.id} {...toast} onDismiss={controls.hide} />
            )}
          </View>
        </KeyboardAvoidingView>
      </ToastContext>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
