import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BUSINESS_TYPE_ICONS,
  Card,
  IconRow,
  Pill,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { useDates } from '../../hooks';
import { colors, spacing } from '../../theme';
import { dotted } from '../../utils/text';
import { standingOf } from './records';

export function BusinessCard({ business, showsStatus, onPress }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { name, type, city, taxId, flags } = business;
  const standing = standingOf(business);
  const statuses = [
    (showsStatus || standing === 'closed') && standing,
    standing === 'pending' && business.resubmitted && 'resubmitted',
  ].filter(Boolean);

  return (
    <Card onPress={onPress} style={styles.card}>
      <IconRow
        icon={BUSINESS_TYPE_ICONS[type]}
        title={name}
        titleLines={2}
        subtitle={dotted(t(`labels.businessType.${type}`), city, taxId)}
        right={
          standing === 'pending' && (
            <Text variant="label" color={colors.muted}>
              {dates.age(business.submittedAt)}
            </Text>
          )
        }
      />
      {statuses.length + flags.length > 0 && (
        <Row wrap gap="xs">
          {statuses.map(status => (
            <StatusPill key={status} status={status} />
          ))}
          {flags.map(flag => (
            <Pill
              key={flag}
              tone="waiting"
              icon="flag-outline"
              label={t(`labels.flag.${flag}`)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
