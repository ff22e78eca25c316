import { PROVINCES } from '@otobanko/shared';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dropdown } from './Dropdown';
import { FormField } from './TextField';

const CITIES = PROVINCES.map(name => ({ value: name, label: name }));

/**
 * The postal fields of a form, under `prefix` (such as "address.") if nested.
 * Other props go to the last field.
 */
export function AddressFields({ form, prefix = '', ...lastField }) {
  const { t } = useTranslation();
  const city = useController({ control: form.control, name: `${prefix}city` });
  return (
    <>
      <Dropdown
        searchable
        label={t('fields.city')}
        options={CITIES}
        value={city.field.value}
        onChange={name => {
          city.field.onChange(name);
          city.field.onBlur();
        }}
        error={city.fieldState.error?.message}
      />
      <FormField
        form={form}
        name={`${prefix}district`}
        next={`${prefix}line`}
        label={t('fields.district')}
        kind="name"
      />
      <FormField
        form={form}
        name={`${prefix}line`}
        next={`${prefix}postcode`}
        label={t('fields.line')}
        placeholder={t('common.address.lineExample')}
        kind="name"
        autoComplete="street-address"
      />
      <FormField
        form={form}
        name={`${prefix}postcode`}
        label={t('fields.postcode')}
        kind="digits"
        autoComplete="postal-code"
        {...lastField}
      />
    </>
  );
}
