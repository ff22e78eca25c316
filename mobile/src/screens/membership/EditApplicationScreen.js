import {
  APPLICATION_FIELDS,
  applicationForm,
  formatPhone,
} from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, Screen } from '../../components';
import { useSchemaForm } from '../../hooks';
import { ApplicationFields } from './ApplicationFields';
import { Corrections } from './Corrections';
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

/** Step by step, the fields that can be edited and that nobody asked to correct. */
const otherFieldsOf = ({ rejectFields }) =>
  FORM_STEPS.map(({ name, fields }) => ({
    name,
    names: fields.filter(
      field =>
        APPLICATION_FIELDS.includes(field) && !rejectFields.includes(field),
    ),
  })).filter(({ names }) => names.length > 0);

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
    onDone: leave,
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
      {isRejected && <Corrections form={form} application={application} />}
      {save.error?.code === 'duplicate_tax_id' && <SupportCard />}
      {otherFieldsOf(application).map(({ name, names }) => (
        <Card key={name} title={t(`membership.steps.${name}.title`)}>
          <ApplicationFields form={form} names={names} />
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
