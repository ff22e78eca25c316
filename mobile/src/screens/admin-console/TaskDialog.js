import { emailForm, noteForm } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { Dialog, FactRow, FormField } from '../../components';
import { useApi, useCommand, useSchemaForm } from '../../hooks';
import {
  RejectDialog,
  ReleaseDialog,
  RestoreDialog,
  SuspendDialog,
} from './DecisionDialogs';
import { ApproveDialog, ChangeLimitDialog } from './LimitDialogs';
import { useTask } from './useReview';

const DIALOGS = {
  approve: ApproveDialog,
  reject: RejectDialog,
  reopen: RestoreDialog,
  suspend: SuspendDialog,
  reactivate: RestoreDialog,
  release: ReleaseDialog,
  limit: ChangeLimitDialog,
  email: EmailDialog,
  note: NoteDialog,
};

export function TaskDialog({ review }) {
  const OpenDialog = DIALOGS[review.task];
  return <OpenDialog review={review} />;
}

function EmailDialog({ review }) {
  const { t } = useTranslation();
  const api = useApi();
  const form = useSchemaForm(emailForm, { email: '' }, { mode: 'onSubmit' });
  const [replace, dialog] = useTask(review, {
    send: api.admin.replaceEmail,
    form,
    refusals: {
      email_taken: ({ code }) => form.setError('email', { message: code }),
    },
  });
  const submit = form.handleSubmit(replace);
  return (
    <Dialog {...dialog} hasInput={form.formState.isDirty} onConfirm={submit}>
      <FactRow
        label={t('admin.tasks.email.current')}
        value={review.business.email}
      />
      <FormField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('admin.tasks.email.field')}
        hint={t('admin.tasks.email.hint')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

function NoteDialog({ review: { business, close } }) {
  const { t } = useTranslation();
  const api = useApi();
  const form = useSchemaForm(noteForm, { text: '' });
  const add = useCommand({
    send: note => api.admin.addNote(business.id, note),
    form,
    success: t('admin.note.saved'),
    invalidates: [queryKeys.businesses.detail(business.id)],
    onSuccess: close,
  });
  return (
    <Dialog
      title={t('admin.note.add')}
      confirmLabel={t('admin.note.save')}
      loading={add.isPending}
      hasInput={form.formState.isDirty}
      onConfirm={form.handleSubmit(add.run)}
      onClose={close}
    >
      <FormField
        form={form}
        name="text"
        multiline
        autoFocus
        label={t('admin.note.title')}
        hint={t('admin.note.hint')}
      />
    </Dialog>
  );
}
