import { PAYMENT_MODES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import {
  AccountRows,
  Card,
  ChoiceCards,
  IconRow,
  Notice,
  PAYMENT_MODE_ICONS,
  QueryView,
  Screen,
  SwitchRow,
} from '../../components';
import { useDates, useOffline } from '../../hooks';
import { UserRow } from '../account/UserRow';
import { useCentreSettings, useSettingsChange } from './useCentreSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useCentreSettings();
  return (
    <Screen
      title={t('labels.tab.Settings')}
      offlineNote={t('account.offline')}
      onRefresh={settings.refetch}
    >
      <QueryView query={settings}>
        {saved => (
          <>
            <Options saved={saved} />
            <StockCard updatedAt={saved.stockUpdatedAt} />
          </>
        )}
      </QueryView>
      <Card>
        <UserRow />
      </Card>
      <AccountRows />
    </Screen>
  );
}

/** A tap shows and saves at once, and a refused one springs back. */
function Options({ saved }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const change = useSettingsChange();
  const shown = { ...saved, ...(change.isPending && change.input) };
  return (
    <>
      <Card>
        <SwitchRow
          title={t('console.settings.shipping.title')}
          subtitle={t('console.settings.shipping.subtitle')}
          value={shown.offersShipping}
          disabled={isOffline}
          onChange={offersShipping => change.run({ offersShipping })}
        />
      </Card>
      <Card title={t('console.settings.payment.title')}>
        <ChoiceCards
          label={t('console.settings.payment.title')}
          options={PAYMENT_MODES.map(mode => ({
            value: mode,
            icon: PAYMENT_MODE_ICONS[mode],
            title: t(`labels.paymentMode.${mode}`),
            subtitle: t(`console.settings.payment.${mode}`),
            disabled: isOffline || (mode !== 'none' && !saved.hasPaymentPage),
          }))}
          value={shown.paymentMode}
          onChange={paymentMode => change.run({ paymentMode })}
        />
        {!saved.hasPaymentPage && (
          <Notice
            tone="neutral"
            message={t('console.settings.payment.noPage')}
          />
        )}
      </Card>
    </>
  );
}

function StockCard({ updatedAt }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <Card>
      {updatedAt ? (
        <IconRow
          icon="package-variant-closed"
          title={t('console.settings.stock.updated', {
            ago: dates.ago(updatedAt),
          })}
          subtitle={dates.dateTime(updatedAt)}
        />
      ) : (
        <IconRow
          icon="package-variant"
          tone="waiting"
          title={t('console.settings.stock.never')}
          subtitle={t('console.settings.stock.how')}
        />
      )}
    </Card>
  );
}
