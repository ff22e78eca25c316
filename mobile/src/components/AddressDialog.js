import { addressForm, formatPhone } from '@otobanko/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api/queryKeys';
import { useApi, useCommand, useSchemaForm } from '../hooks';
import { AddressFields } from './AddressFields';
import { Dialog } from './Dialog';
import { FormField } from './TextField';

const toValues = ({
  label = '',
  line = '',
  district = '',
  city = '',
  postcode = '',
  phone,
}) => ({
  label,
  line,
  district,
  city,
  postcode,
  phone: phone ? formatPhone(phone) : '',
});

/** Edits `address`, or adds one, over the screen that needs it. */
export function AddressDialog({ address, onSaved, onClose }) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const form = useSchemaForm(addressForm, toValues(address ?? {}));
  const save = useCommand({
    send: values =>
      address
        ? api.addresses.update(address.id, values)
        : api.addresses.create(values),
    form,
    success: t('common.address.saved'),
    invalidates: [queryKeys.addresses],
    onSuccess(saved) {
      queryClient.setQueryData(queryKeys.addresses, (all = []) =>
        address
          ? all.map(one => (one.id === saved.id ? saved : one))
          : [...all, saved],
      );
      onSaved?.(saved);
      onClose();
    },
  });
  const submit = form.handleSubmit(save.run);

  return (
    <Dialog
      title={address ? t('common.address.edit') : t('common.address.new')}
      confirmLabel={t('common.address.save')}
      loading={save.isPending}
      hasInput={form.formState.isDirty}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="label"
        label={t('fields.label')}
        placeholder={t('common.address.labelExample')}
        kind="name"
      />
      <AddressFields form={form} next="phone" />
      <FormField
        form={form}
        name="phone"
        label={t('fields.phone')}
        kind="phone"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
