import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffline } from '../hooks';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** `note` says what being offline means on this screen. */
export function OfflineBanner({ note }) {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <Row role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={18} color={colors.inverse} />
      <Text variant="small" color={colors.inverse} grow>
        <Text variant="label" color={colors.inverse}>
          {t('common.offline.banner')}
        </Text>
        {` · ${note ?? t('common.offline.note')}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.heading,
  },
});
