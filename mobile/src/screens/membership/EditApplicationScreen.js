import {
  APPLICATION_FIELDS,
  applicationForm,
  formatPhone,
} from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, Notice, Screen } from '../../components';
import { useSchemaForm } from '../../hooks';
import { dotted } from '../../utils/text';
import { ApplicationFields } from './ApplicationFields';
import { FORM_STEPS } from './steps';
import { SupportCard } from './SupportCard';
import { useApplication, useSaveApplication } from './useApplication';
import { useBackGuard } from './useBackGuard';

const toValues = application => ({
  ...Object.fromEntries(
    APPLICATION_FIELDS.map(name => [name, application[name]]),
  ),
  phone: formatPhone(application.phone),
});

/** The whole form on one page, since an edit touches a field or two. */
export function EditApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  const application = useApplication().data;
  const isRejected = application.status === 'rejected';
  const mode = isRejected ? 'correct' : 'edit';
  const form = useSchemaForm(applicationForm, toValues(application));
  const [isLeaving, setLeaving] = useState(false);
  const leave = () => navigation.popTo('Status');
  const save = useSaveApplication({
    form,
    success: t(`membership.${mode}.done`),
    onSaved: leave,
  });

  useBackGuard(form.formState.isDirty, () => setLeaving(true));

  return (
    <Screen
      back
      title={t(`membership.${mode}.title`)}
      footer={
        <Button
          label={t(`membership.${mode}.save`)}
          loading={save.isPending}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      {isRejected && (
        <Notice
          tone="bad"
          title={dotted(
            ...application.rejectFields.map(name => t(`fields.${name}`)),
          )}
          message={application.rejectReason}
        />
      )}
      {save.error?.code === 'duplicate_tax_id' && <SupportCard />}
      {FORM_STEPS.map(({ name, fields }) => (
        <Card key={name} title={t(`membership.steps.${name}.title`)}>
          <ApplicationFields
            form={form}
            names={fields.filter(field => APPLICATION_FIELDS.includes(field))}
            toCorrect={application.rejectFields}
          />
        </Card>
      ))}
      {isLeaving && (
        <Dialog
          destructive
          title={t('membership.leave.title')}
          message={t('membership.leave.message')}
          cancelLabel={t('membership.leave.stay')}
          confirmLabel={t('membership.leave.confirm')}
          onConfirm={leave}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
