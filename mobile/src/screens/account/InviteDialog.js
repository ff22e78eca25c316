import { personForm } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { Dialog, FormField, Notice } from '../../components';
import { useSchemaForm } from '../../hooks';
import { useInvite } from './useSubUsers';

export function InviteDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(personForm, { name: '', email: '' });
  const invite = useInvite(form, onClose);
  const submit = form.handleSubmit(invite.run);
  const { errors, isDirty } = form.formState;
  return (
    <Dialog
      title={t('account.subUsers.invite.title')}
      message={t('account.subUsers.invite.responsibility')}
      confirmLabel={t('account.subUsers.invite.send')}
      loading={invite.isPending}
      hasInput={isDirty}
      onConfirm={submit}
      onClose={onClose}
    >
      {errors.root && (
        <Notice role="alert" tone="bad" message={errors.root.message} />
      )}
      <FormField
        form={form}
        name="name"
        next="email"
        label={t('account.subUsers.invite.name')}
        kind="name"
        autoComplete="off"
      />
      <FormField
        form={form}
        name="email"
        label={t('fields.email')}
        hint={t('account.subUsers.invite.emailHint')}
        kind="email"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
