import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  FactRow,
  Row,
  StatusPill,
  Text,
  UserPill,
} from '../../components';
import { dotted } from '../../utils/text';
import { seatsUsedBy } from './records';

const MEMBER_STATUSES = ['approved', 'suspended'];

/** A member's users, seats and links. An applicant has none of them yet. */
export function MemberCards({ business, onTask }) {
  const { t } = useTranslation();
  if (!MEMBER_STATUSES.includes(business.status)) return null;
  return (
    <>
      <Card
        title={t('admin.member.users')}
        action={
          !business.closedAt && {
            label: t('admin.tasks.limit.label'),
            onPress: () => onTask('limit'),
          }
        }
      >
        {business.users.map(user => (
          <Entry
            key={user.id}
            title={user.name ?? t('admin.member.deletedUser')}
            subtitle={dotted(t(`labels.role.${user.role}`), user.email)}
            pill={<UserPill user={user} />}
          />
        ))}
        <Divider />
        <FactRow
          label={t('fields.subUserLimit')}
          value={t('account.subUsers.seats.used', {
            used: seatsUsedBy(business),
            limit: business.subUserLimit,
          })}
        />
      </Card>
      <Card title={t('admin.member.centres')}>
        {business.links.length === 0 && (
          <Text>{t('admin.member.noLinks')}</Text>
        )}
        {business.links.map(link => (
          <Entry
            key={link.id}
            title={link.centreName}
            subtitle={link.reason}
            pill={<StatusPill status={link.status} />}
          />
        ))}
        <Divider />
        <FactRow
          label={t('admin.member.openOrders')}
          value={business.openOrders}
        />
      </Card>
    </>
  );
}

function Entry({ title, subtitle, pill }) {
  return (
    <Column>
      <Row>
        <Text variant="strong" grow>
          {title}
        </Text>
        {pill}
      </Row>
      {subtitle ? <Text variant="small">{subtitle}</Text> : null}
    </Column>
  );
}
