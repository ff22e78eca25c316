import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const WAITING = { tone: 'waiting', icon: 'clock-outline' };
const GOOD = { tone: 'good', icon: 'check-circle-outline' };
const BAD = { tone: 'bad', icon: 'close-circle-outline' };
const ENDED = { tone: 'neutral', icon: 'cancel' };

/** Every status of a business, link, user, order, payment and stock item. */
const STATUS_LOOKS = {
  pending: WAITING,
  unpaid: WAITING,
  low_stock: { tone: 'waiting', icon: 'alert-outline' },
  submitted: { tone: 'sent', icon: 'send' },
  resubmitted: { tone: 'sent', icon: 'refresh' },
  invited: { tone: 'sent', icon: 'email-outline' },
  accepted: { tone: 'underWay', icon: 'progress-check' },
  ready: { tone: 'underWay', icon: 'package-variant-closed' },
  shipped: { tone: 'underWay', icon: 'truck-outline' },
  approved: GOOD,
  active: GOOD,
  completed: GOOD,
  paid: GOOD,
  in_stock: GOOD,
  rejected: BAD,
  failed: BAD,
  out_of_stock: BAD,
  suspended: { tone: 'bad', icon: 'pause-circle-outline' },
  cancelled: ENDED,
  revoked: ENDED,
  inactive: ENDED,
  closed: { tone: 'neutral', icon: 'lock-outline' },
  not_required: { tone: 'neutral', icon: 'credit-card-off-outline' },
};

export function Pill({ tone = 'neutral', icon, label }) {
  const { fill, text } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={13} color={text} />
      <Text variant="tiny" color={text}>
        {label}
      </Text>
    </Row>
  );
}

export function StatusPill({ status, label }) {
  const { t } = useTranslation();
  return (
    <Pill
      {...STATUS_LOOKS[status]}
      label={label ?? t(`labels.status.${status}`)}
    />
  );
}

/** Beside an order's own status, "Pending" or "Failed" alone would mislead. */
export function PaymentPill({ status }) {
  const { t } = useTranslation();
  return (
    <StatusPill status={status} label={t(`labels.paymentStatus.${status}`)} />
  );
}

export function UserPill({ user: { active, lastSignInAt } }) {
  const standing = lastSignInAt ? 'active' : 'invited';
  return <StatusPill status={active ? standing : 'inactive'} />;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
