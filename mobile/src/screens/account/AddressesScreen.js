import { formatPhone } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AddressDialog,
  Button,
  Card,
  Column,
  Dialog,
  IconButton,
  IconRow,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../components';
import { useAddresses, useOffline, useProfile } from '../../hooks';
import { colors, spacing } from '../../theme';
import { formatAddress } from '../../utils/text';
import { useAddressRemoval } from './useAddressRemoval';

export function AddressesScreen() {
  const { t } = useTranslation();
  const addresses = useAddresses();
  const isOffline = useOffline();
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen
      back
      title={t('account.addresses.title')}
      offlineNote={t('account.offline')}
      onRefresh={addresses.refetch}
      footer={
        <Button
          icon="plus"
          label={t('common.address.new')}
          disabled={isOffline}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryView query={addresses}>
        {all =>
          all.map(address => <AddressCard key={address.id} address={address} />)
        }
      </QueryView>
      {isAdding && <AddressDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function AddressCard({ address }) {
  const { t } = useTranslation();
  const { label, isBusinessAddress } = address;
  return (
    <Card>
      <IconRow
        icon={isBusinessAddress ? 'domain' : 'map-marker-outline'}
        title={label}
        titleLines={3}
        subtitle={isBusinessAddress && t('account.addresses.business')}
        right={<AddressActions address={address} />}
      />
      <Column>
        <Text selectable>{formatAddress(address)}</Text>
        <Text variant="small">{formatPhone(address.phone)}</Text>
      </Column>
    </Card>
  );
}

function AddressActions({ address }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const isOffline = useOffline();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const { label, isBusinessAddress } = address;
  return (
    <Row style={styles.actions}>
      {(user.role === 'main' || !isBusinessAddress) && (
        <IconButton
          icon="pencil-outline"
          label={t('account.addresses.edit', { label })}
          disabled={isOffline}
          onPress={() => setDialog('edit')}
        />
      )}
      {!isBusinessAddress && (
        <IconButton
          icon="trash-can-outline"
          color={colors.bad}
          label={t('account.addresses.remove.named', { label })}
          disabled={isOffline}
          onPress={() => setDialog('remove')}
        />
      )}
      {dialog === 'edit' && <AddressDialog address={address} onClose={close} />}
      {dialog === 'remove' && (
        <RemovalDialog address={address} onClose={close} />
      )}
    </Row>
  );
}

function RemovalDialog({ address, onClose }) {
  const { t } = useTranslation();
  const remove = useAddressRemoval(address, onClose);
  return (
    <Dialog
      title={t('account.addresses.remove.title')}
      subject={address.label}
      message={t('account.addresses.remove.message')}
      confirmLabel={t('account.addresses.remove.label')}
      destructive
      loading={remove.isPending}
      onConfirm={remove.run}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0, marginHorizontal: -spacing.sm },
});
