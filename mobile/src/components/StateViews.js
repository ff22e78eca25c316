import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOffline } from '../hooks';
import { colors, spacing } from '../theme';
import { errorMessage } from '../utils/errors';
import { Button } from './Button';
import { IconTile } from './IconRow';
import { Column } from './Layout';
import { Text } from './Text';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.action}
      />
    </View>
  );
}

/** `action` holds the props of the button that leads on. */
export function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.words}>
        <Text variant="figure" role="heading" centred>
          {title}
        </Text>
        <Text color={colors.muted} centred>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.loadFailed')}
      message={errorMessage(t, error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}

/** Draws `children(data)`, or why there is none. Cached data beats an error. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  if (query.data !== undefined) return children(query.data);
  if (isOffline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  words: { width: '100%', maxWidth: 320 },
});
