import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, Notice, Pill, Row } from '../../components';
import { ApplicationFields } from './ApplicationFields';

/** The reviewer's reason, and under it the fields that it is about. */
export function Corrections({ form, application }) {
  const { t } = useTranslation();
  const formState = useFormState({ control: form.control });
  return (
    <Card lead>
      <Notice
        tone="bad"
        title={t('fields.reason')}
        message={application.rejectReason}
      />
      {application.rejectFields.map(name => (
        <Column key={name} gap="sm">
          <ApplicationFields form={form} names={[name]} />
          <Row>
            {form.getFieldState(name, formState).isDirty ? (
              <Pill
                tone="good"
                icon="check"
                label={t('membership.form.changed')}
              />
            ) : (
              <Pill
                tone="bad"
                icon="pencil-outline"
                label={t('membership.form.toCorrect')}
              />
            )}
          </Row>
        </Column>
      ))}
    </Card>
  );
}
