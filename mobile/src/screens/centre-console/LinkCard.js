import { formatPhone, LINK_MOVES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import {
  BUSINESS_TYPE_ICONS,
  Button,
  CallButton,
  Card,
  Column,
  IconRow,
  Notice,
  Row,
  TaxTiles,
  Text,
} from '../../components';
import { useDates, useOffline } from '../../hooks';
import { dotted } from '../../utils/text';

const BUTTONS = [
  { action: 'reject', variant: 'danger', grow: 1 },
  { action: 'approve', variant: 'primary', grow: 2 },
  { action: 'revoke', variant: 'danger', grow: 1 },
];

/** A business that applied to the centre. `onDecide` gets `{link, action}`. */
export function LinkCard({ link, onDecide }) {
  const { t } = useTranslation();
  const dates = useDates();
  const isOffline = useOffline();
  const { business, status, reason } = link;
  const buttons = BUTTONS.filter(
    ({ action }) => LINK_MOVES[action].from === status,
  );
  return (
    <Card>
      <IconRow
        icon={BUSINESS_TYPE_ICONS[business.type]}
        title={business.name}
        subtitle={dotted(
          t(`labels.businessType.${business.type}`),
          business.city,
          dates.ago(link.decidedAt ?? link.appliedAt),
        )}
      />
      <TaxTiles business={business} />
      <Contact {...business} />
      {business.suspended && (
        <Notice
          tone="bad"
          icon="pause-circle-outline"
          title={t('refusals.business_suspended')}
        />
      )}
      {reason ? (
        <Notice tone="neutral" title={t('fields.reason')} message={reason} />
      ) : null}
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map(({ action, ...look }) => (
            <Button
              key={action}
              {...look}
              label={t(`console.links.${action}.label`)}
              disabled={isOffline}
              onPress={() => onDecide({ link, action })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

function Contact({ contactName, phone, email }) {
  return (
    <Row gap="md">
      <Column grow>
        <Text variant="strong">{contactName}</Text>
        <Text variant="small" selectable>
          {`${formatPhone(phone)}\n${email}`}
        </Text>
      </Column>
      <CallButton phone={phone} />
    </Row>
  );
}
