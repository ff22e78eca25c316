import { fields } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup, Dialog, FormField, Notice } from '../../components';
import { useApi, useSchemaForm, useStoredState } from '../../hooks';
import { dotted } from '../../utils/text';
import { useDecision, useTask } from './useReview';

const USUAL_LIMITS = ['0', '1', '3', '5', '10'].map(value => ({
  value,
  label: value,
}));

const limitForm = z.object({
  subUserLimit: z
    .string()
    .trim()
    .regex(/^\d+$/, 'invalid_limit')
    .transform(Number)
    .pipe(fields.subUserLimit),
});

/** Starts from the limit that this reviewer last gave, so that most need no typing. */
export function ApproveDialog({ review }) {
  const { t } = useTranslation();
  const [decide, dialog] = useDecision(review);
  const [lastLimit, setLastLimit] = useStoredState('subUserLimit', 0);
  const { flags } = review.business;

  function approve(values) {
    setLastLimit(values.subUserLimit);
    decide(values);
  }

  return (
    <LimitDialog {...dialog} limit={lastLimit} onConfirm={approve}>
      {flags.length > 0 && (
        <Notice
          icon="flag-outline"
          title={dotted(...flags.map(flag => t(`labels.flag.${flag}`)))}
        />
      )}
    </LimitDialog>
  );
}

export function ChangeLimitDialog({ review }) {
  const api = useApi();
  const [save, dialog] = useTask(review, { send: api.admin.setLimit });
  return (
    <LimitDialog
      {...dialog}
      limit={review.business.subUserLimit}
      onConfirm={save}
    />
  );
}

function LimitDialog({ limit, onConfirm, children, ...dialog }) {
  const { t } = useTranslation();
  const form = useSchemaForm(limitForm, { subUserLimit: String(limit) });
  const submit = form.handleSubmit(onConfirm);
  return (
    <Dialog {...dialog} onConfirm={submit}>
      {children}
      <FormField
        form={form}
        name="subUserLimit"
        kind="digits"
        selectTextOnFocus
        label={t('fields.subUserLimit')}
        hint={t('admin.tasks.limit.hint')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ChipGroup
        label={t('admin.tasks.limit.usual')}
        options={USUAL_LIMITS}
        value={form.watch('subUserLimit')}
        onChange={value =>
          form.setValue('subUserLimit', value, { shouldValidate: true })
        }
      />
    </Dialog>
  );
}
