import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AddressFields,
  ChipGroup,
  Column,
  Field,
  FormField,
  Pill,
  Row,
} from '../../components';
import { radii, spacing, tones } from '../../theme';
import { businessTypeOptions } from '../../utils/applications';
import { TaxIdField } from './TaxIdField';

const INPUTS = {
  name: { Input: FormField, kind: 'name', autoComplete: 'organization' },
  taxId: { Input: TaxIdField },
  // The business type comes next, and it is chosen with the keyboard out of the way.
  taxOffice: {
    Input: FormField,
    kind: 'name',
    next: null,
    enterKeyHint: 'done',
  },
  type: { Input: TypeField },
  contactName: { Input: FormField, kind: 'name', autoComplete: 'name' },
  phone: { Input: FormField, kind: 'phone' },
  email: { Input: FormField, kind: 'email' },
  address: { Input: PostalFields },
};

/**
 * The inputs for the fields in `names`. The return key leads from each to the
 * next, and from the last to `onDone`. Those in `toCorrect` are marked.
 */
export function ApplicationFields({ form, names, toCorrect = [], onDone }) {
  const { t } = useTranslation();
  return names.map((name, index) => {
    const { Input, ...props } = INPUTS[name];
    const next = names[index + 1];
    const input = (
      <Input
        key={name}
        form={form}
        name={name}
        label={t(`fields.${name}`)}
        {...(next
          ? { next }
          : { enterKeyHint: 'done', onSubmitEditing: onDone })}
        {...props}
      />
    );
    return toCorrect.includes(name) ? (
      <Correction key={name} form={form} name={name}>
        {input}
      </Correction>
    ) : (
      input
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

function Correction({ form, name, children }) {
  const { t } = useTranslation();
  const formState = useFormState({ control: form.control });
  const mark = form.getFieldState(name, formState).isDirty
    ? { tone: 'good', icon: 'check', label: t('membership.form.changed') }
    : {
        tone: 'bad',
        icon: 'pencil-outline',
        label: t('membership.form.toCorrect'),
      };
  return (
    <Column
      gap="sm"
      style={[styles.correction, { borderColor: tones[mark.tone].text }]}
    >
      {children}
      <Row>
        <Pill {...mark} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  correction: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm - 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
});
