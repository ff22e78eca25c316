import { useTranslation } from 'react-i18next';
import {
  Card,
  CardAction,
  Divider,
  IconRow,
  Row,
  UserPill,
} from '../../components';
import { useOffline } from '../../hooks';

export function SubUserCard({ user, isChanging, onDeactivate, onReactivate }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  return (
    <Card>
      <IconRow
        icon="account-outline"
        tone={user.active ? undefined : 'neutral'}
        title={user.name}
        subtitle={user.email}
      />
      <Divider />
      <Row wrap spread>
        <UserPill user={user} />
        <CardAction
          label={
            user.active
              ? t('account.subUsers.deactivate.label')
              : t('account.subUsers.reactivate.label')
          }
          loading={isChanging}
          disabled={isOffline}
          onPress={user.active ? onDeactivate : onReactivate}
        />
      </Row>
    </Card>
  );
}
