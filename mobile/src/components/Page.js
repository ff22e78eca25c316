import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useOffline } from '../hooks';
import { colors, spacing } from '../theme';

/** Spins for the user's own pull only, and not for a refresh in the background. */
export function useRefreshControl(onRefresh) {
  const isOffline = useOffline();
  const [isPulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPulled && !isOffline}
        onRefresh={refresh}
        colors={[colors.action]}
        tintColor={colors.action}
      />
    )
  );
}

/** Cards that scroll, inside the page's gutter. */
export function Page({ onRefresh, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
