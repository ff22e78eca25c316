import { withReason } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../hooks';
import { ChipGroup } from './Chips';
import { Dialog } from './Dialog';
import { FormField } from './TextField';

/**
 * A dialog whose `onConfirm` gets a reason, or undefined if it is `optional` and
 * left out. `presets` are `[{label, value}]`, and a tap fills the value in and
 * tells `onPreset`.
 */
export function ReasonDialog({
  label,
  placeholder,
  hint,
  presets,
  optional,
  onPreset,
  onConfirm,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    withReason(z.object({}), () => !optional),
    { reason: '' },
  );
  const typed = form.watch('reason');
  return (
    <Dialog
      {...dialog}
      hasInput={typed !== ''}
      onConfirm={form.handleSubmit(({ reason }) =>
        onConfirm(reason || undefined),
      )}
    >
      {presets && (
        <ChipGroup
          label={t('common.usualReasons')}
          options={presets}
          value={typed}
          onChange={reason => {
            form.setValue('reason', reason, { shouldValidate: true });
            onPreset?.(presets.find(preset => preset.value === reason));
          }}
        />
      )}
      <FormField
        form={form}
        name="reason"
        multiline
        label={
          label ?? (optional ? t('fields.optionalReason') : t('fields.reason'))
        }
        placeholder={placeholder}
        hint={hint}
      />
      {children}
    </Dialog>
  );
}
