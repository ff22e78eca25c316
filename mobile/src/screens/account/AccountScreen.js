import { useTranslation } from 'react-i18next';
import {
  AccountRows,
  BUSINESS_TYPE_ICONS,
  Card,
  Divider,
  IconRow,
  Screen,
  TaxTiles,
} from '../../components';
import { useProfile } from '../../hooks';
import { UserRow } from './UserRow';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, business } = useProfile();
  return (
    <Screen title={t('labels.tab.Account')}>
      <Card lead>
        <UserRow />
        {business && <Business business={business} />}
      </Card>
      {business && (
        <Card>
          <IconRow
            icon="map-marker-outline"
            title={t('account.addresses.title')}
            subtitle={t('account.addresses.subtitle')}
            onPress={() => navigation.navigate('Addresses')}
          />
          {user.role === 'main' && (
            <>
              <Divider />
              <IconRow
                icon="account-multiple-outline"
                title={t('account.subUsers.title')}
                subtitle={t('account.subUsers.subtitle')}
                onPress={() => navigation.navigate('SubUsers')}
              />
            </>
          )}
        </Card>
      )}
      <AccountRows />
    </Screen>
  );
}

function Business({ business }) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <IconRow
        icon={BUSINESS_TYPE_ICONS[business.type]}
        title={business.name}
        subtitle={t(`labels.businessType.${business.type}`)}
      />
      <TaxTiles business={business} />
    </>
  );
}
