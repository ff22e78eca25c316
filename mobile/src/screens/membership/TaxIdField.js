import { fields, hasValidCheckDigit } from '@otobanko/shared';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, Icon, Notice } from '../../components';
import { colors } from '../../theme';

export function TaxIdField(props) {
  const { t } = useTranslation();
  const { control } = props.form;
  const { errors } = useFormState({ control });
  const typed = useWatch({ control, name: 'taxId' });
  const taxId = fields.taxId.safeParse(typed).data;
  const isSound = taxId && !errors.taxId && hasValidCheckDigit(taxId);
  return (
    <>
      <FormField
        kind="digits"
        placeholder={t('membership.form.taxIdExample')}
        right={isSound && <Icon name="check-circle" color={colors.good} />}
        {...props}
      />
      {taxId && <CheckDigitWarning taxId={taxId} />}
    </>
  );
}

/** Most likely a slip of the thumb, but only a reviewer may refuse the number. */
export function CheckDigitWarning({ taxId }) {
  const { t } = useTranslation();
  if (hasValidCheckDigit(taxId)) return null;
  return (
    <Notice
      role="alert"
      title={t('membership.form.checkDigit.title')}
      message={t('membership.form.checkDigit.message')}
    />
  );
}
