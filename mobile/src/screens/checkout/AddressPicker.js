import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddressDialog,
  Button,
  ChoiceCards,
  Field,
  QueryView,
} from '../../components';
import { useAddresses, useOffline } from '../../hooks';
import { formatAddress } from '../../utils/text';

const optionOf = address => ({
  value: address.id,
  icon: address.isBusinessAddress ? 'domain' : 'map-marker-outline',
  title: address.label,
  subtitle: formatAddress(address),
});

export function AddressPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const query = useAddresses();
  const isOffline = useOffline();
  const [isAdding, setAdding] = useState(false);
  return (
    <Field label={label}>
      <QueryView query={query}>
        {addresses => (
          <ChoiceCards
            label={label}
            options={addresses.map(optionOf)}
            value={value}
            onChange={onChange}
          />
        )}
      </QueryView>
      <Button
        variant="link"
        icon="plus"
        label={t('common.address.new')}
        disabled={isOffline}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <AddressDialog
          onSaved={({ id }) => onChange(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}
