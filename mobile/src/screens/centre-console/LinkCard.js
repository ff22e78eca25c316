import { formatPhone, LINK_MOVES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import {
  BUSINESS_TYPE_ICONS,
  CallButton,
  Card,
  Column,
  DecisionButtons,
  IconRow,
  Notice,
  Row,
  TaxTiles,
  Text,
} from '../../components';
import { useDates } from '../../hooks';
import { dotted } from '../../utils/text';

const actionsFrom = status =>
  Object.keys(LINK_MOVES).filter(action => LINK_MOVES[action].from === status);

/** A business that applied to the centre. `onDecide` gets `{link, action}`. */
export function LinkCard({ link, onDecide }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { business, status, reason } = link;
  const actions = actionsFrom(status);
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
      {actions.length > 0 && (
        <DecisionButtons
          actions={actions}
          labelOf={action => t(`console.links.${action}.label`)}
          onChoose={action => onDecide({ link, action })}
        />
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
