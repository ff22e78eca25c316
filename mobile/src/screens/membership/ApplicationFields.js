import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressFields, ChipGroup, Field, FormField } from '../../components';
import { businessTypeOptions } from '../../utils/applications';
import { TaxIdField } from './TaxIdField';

// These begin with a choice, which is made with the keyboard out of the way.
const CHOSEN_FIELDS = ['type', 'address'];

const INPUTS = {
  name: { Input: FormField, kind: 'name', autoComplete: 'organization' },
  taxId: { Input: TaxIdField },
  taxOffice: { Input: FormField, kind: 'name' },
  type: { Input: TypeField },
  contactName: { Input: FormField, kind: 'name', autoComplete: 'name' },
  phone: { Input: FormField, kind: 'phone' },
  email: { Input: FormField, kind: 'email' },
  address: { Input: PostalFields },
};

/** The return key leads from each field to the next, and from the last to `onDone`. */
export function ApplicationFields({ form, names, onDone }) {
  const { t } = useTranslation();
  return names.map((name, index) => {
    const { Input, ...props } = INPUTS[name];
    const next = names[index + 1];
    const returnKey =
      next && !CHOSEN_FIELDS.includes(next)
        ? { next }
        : { enterKeyHint: 'done', onSubmitEditing: next ? undefined : onDone };
    return (
      <Input
        key={name}
        form={form}
        name={name}
        label={t(`fields.${name}`)}
        {...returnKey}
        {...props}
      />
    );
  });
}

function TypeField({ form, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup
        label={label}
        options={businessTypeOptions(t)}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function PostalFields({ name, label, ...props }) {
  return <AddressFields prefix={`${name}.`} {...props} />;
}
