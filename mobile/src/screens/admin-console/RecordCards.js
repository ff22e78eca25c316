import { useTranslation } from 'react-i18next';
import {
  Card,
  ContactRows,
  Divider,
  FactRow,
  FactTiles,
  IconRow,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { useDates } from '../../hooks';
import { formatAddress } from '../../utils/text';
import { standingOf } from './records';

export function SummaryCard({ business }) {
  const { t } = useTranslation();
  const dates = useDates();
  const standing = standingOf(business);
  const facts = [
    { label: t('fields.taxId'), value: business.taxId },
    { label: t('fields.taxOffice'), value: business.taxOffice },
    {
      label: t('admin.type'),
      value: t(`labels.businessType.${business.type}`),
    },
    standing === 'pending'
      ? {
          label: t('admin.review.waiting'),
          value: dates.age(business.submittedAt),
        }
      : {
          label: t('admin.review.applied'),
          value: dates.date(business.createdAt),
        },
  ];
  return (
    <Card lead>
      <Row wrap spread>
        <Text variant="section" role="heading" selectable>
          {business.name}
        </Text>
        <StatusPill status={standing} />
      </Row>
      <FactTiles facts={facts.filter(fact => fact.value)} />
    </Card>
  );
}

/** A deleted account has no contact or address left to show. */
export function ContactCard({ business, onTask }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { contactName, phone, email, address } = business;
  if (!address) return null;
  return (
    <Card
      title={t('admin.review.contact')}
      action={
        !business.closedAt && {
          label: t('admin.tasks.email.label'),
          onPress: () => onTask('email'),
        }
      }
    >
      <IconRow
        icon="account-outline"
        tone="neutral"
        title={contactName}
        subtitle={t('fields.contactName')}
      />
      <ContactRows phone={phone} email={email} />
      <IconRow
        icon="map-marker-outline"
        tone="neutral"
        title={formatAddress(address)}
        subtitle={t('fields.address')}
      />
      <Divider />
      <FactRow
        label={t('admin.review.privacyRead')}
        value={dates.recent(business.privacyReadAt)}
      />
    </Card>
  );
}
