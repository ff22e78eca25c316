import { newApplicationForm } from '@otobanko/shared';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  DarkCard,
  Dialog,
  Icon,
  Row,
  Screen,
  Text,
} from '../../components';
import { useSchemaForm } from '../../hooks';
import { Answers } from './Answers';
import { ApplicationFields } from './ApplicationFields';
import { PrivacyTick } from './PrivacyTick';
import { FORM_STEPS, STEPS } from './steps';
import { CheckDigitWarning } from './TaxIdField';

export function FormStep({ draft, onDiscard }) {
  const { t } = useTranslation();
  const { step, values, save } = draft;
  const form = useSchemaForm(step.schema, values);
  const page = useRef(null);

  // Chips take no focus, so nothing else would bring their error into view.
  function revealType({ type, ...otherErrors }) {
    if (type && Object.keys(otherErrors).length === 0)
      page.current.scrollToEnd();
  }

  const submit = form.handleSubmit(draft.goOn, revealType);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => save(form.getValues()),
      }),
    [form, save],
  );

  return (
    <StepScreen
      draft={draft}
      onDiscard={onDiscard}
      scrollRef={page}
      footer={<Button label={t('membership.apply.next')} onPress={submit} />}
    >
      <Card>
        <ApplicationFields form={form} names={step.fields} onDone={submit} />
      </Card>
    </StepScreen>
  );
}

export function ReviewStep({ draft, submission, onDiscard }) {
  const { t } = useTranslation();
  const { hasReadNotice, setReadNotice } = submission;
  const [hasTried, setTried] = useState(false);
  const application = newApplicationForm.parse(draft.values);

  return (
    <StepScreen
      draft={draft}
      onDiscard={onDiscard}
      footer={
        <>
          <PrivacyTick
            value={hasReadNotice}
            onChange={setReadNotice}
            isMissed={hasTried && !hasReadNotice}
          />
          <Button
            label={t('membership.apply.send')}
            loading={submission.isPending}
            onPress={hasReadNotice ? submission.start : () => setTried(true)}
          />
        </>
      }
    >
      <CheckDigitWarning taxId={application.taxId} />
      {FORM_STEPS.map(step => {
        const title = t(`membership.steps.${step.name}.title`);
        const label = t('membership.apply.change');
        return (
          <Card
            key={step.name}
            title={title}
            action={{
              label,
              'aria-label': `${label}: ${title}`,
              disabled: submission.isPending,
              onPress: () => draft.goTo(step),
            }}
          >
            <Answers application={application} names={step.fields} />
          </Card>
        );
      })}
    </StepScreen>
  );
}

function StepScreen({ draft, onDiscard, children, ...screen }) {
  const { t } = useTranslation();
  const number = draft.position + 1;
  return (
    <Screen
      back
      title={t('membership.apply.title')}
      offlineNote={t('membership.draft.offline')}
      {...screen}
    >
      <DarkCard
        eyebrow={t('membership.apply.step', { number, of: STEPS.length })}
        title={t(`membership.steps.${draft.step.name}.title`)}
        message={t(`membership.steps.${draft.step.name}.message`)}
        progress={number / STEPS.length}
      />
      {children}
      {!draft.isBlank && <DraftNote onDiscard={onDiscard} />}
    </Screen>
  );
}

function DraftNote({ onDiscard }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <Row wrap gap="xs" style={styles.draftNote}>
      <Icon name="check" size={16} />
      <Text variant="small">{t('membership.draft.saved')}</Text>
      <Button
        variant="link"
        label={t('membership.draft.discard')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          destructive
          title={t('membership.draft.discardTitle')}
          message={t('membership.draft.discardMessage')}
          confirmLabel={t('membership.draft.discard')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  draftNote: { justifyContent: 'center' },
});
