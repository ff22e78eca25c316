import { canApplyToCentre, deliveriesOf } from '@otobanko/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CallButton,
  Card,
  CardAction,
  CENTRE_ICON,
  DELIVERY_ICONS,
  Divider,
  IconRow,
  PAYMENT_MODE_ICONS,
  Pill,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { useDates, useOffline } from '../../hooks';
import { dotted } from '../../utils/text';

export function DirectoryCard({ centre, isApplying, onApply }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { link, paymentMode } = centre;
  return (
    <Card>
      <IconRow
        icon={CENTRE_ICON}
        title={centre.name}
        subtitle={dotted(centre.city, centre.brands.join(', '))}
        right={<CallButton phone={centre.phone} />}
      />
      <Row wrap gap="xs">
        {deliveriesOf(centre).map(delivery => (
          <Pill
            key={delivery}
            icon={DELIVERY_ICONS[delivery]}
            label={t(`labels.delivery.${delivery}`)}
          />
        ))}
        <Pill
          icon={PAYMENT_MODE_ICONS[paymentMode]}
          label={t(`labels.paymentMode.${paymentMode}`)}
        />
      </Row>
      {link && <LinkStatus link={link} />}
      {canApplyToCentre(link) && (
        <Button
          variant="secondary"
          label={link ? t('centres.applyAgain') : t('centres.apply')}
          loading={isApplying}
          disabled={isOffline}
          onPress={onApply}
        />
      )}
    </Card>
  );
}

function LinkStatus({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { centreId, status, reason } = link;
  return (
    <>
      <Divider />
      <Row wrap spread>
        <StatusPill status={status} />
        {status === 'approved' ? (
          <CardAction
            icon="magnify"
            label={t('centres.searchHere')}
            onPress={() => navigation.navigate('Search', { centreId })}
          />
        ) : (
          <Text variant="small">
            {dates.ago(link.decidedAt ?? link.appliedAt)}
          </Text>
        )}
      </Row>
      {reason ? <Text selectable>{reason}</Text> : null}
    </>
  );
}
