import { useTranslation } from 'react-i18next';
import { Button, CodeEntry, EmptyState, Screen } from '../../components';
import { FormStep, ReviewStep } from './ApplySteps';
import { REVIEW_STEP, stepWith } from './steps';
import { SupportCard } from './SupportCard';
import { useBackGuard } from './useBackGuard';
import { useDraft } from './useDraft';
import { useSubmission } from './useSubmission';

export function ApplyScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const submission = useSubmission(draft);
  const { challenge, conflict } = submission;

  useBackGuard(
    draft.position > 0,
    challenge || conflict ? submission.returnToForm : draft.goBack,
  );

  function discard() {
    draft.discard();
    navigation.popTo('Welcome');
  }

  function correct(field) {
    submission.returnToForm();
    draft.goTo(stepWith(field));
  }

  if (conflict) {
    return (
      <Conflict
        {...conflict}
        onSignIn={() => navigation.popTo('Welcome', { email: conflict.email })}
        onCorrect={() => correct(conflict.field)}
      />
    );
  }
  if (challenge) {
    return (
      <CodeEntry
        {...challenge}
        purpose="apply"
        title={t('membership.apply.confirmEmail')}
        submitLabel={t('membership.apply.confirmAndSend')}
        command={submission.command}
      >
        <Button
          variant="link"
          label={t('membership.conflict.email.correct')}
          onPress={() => correct('email')}
        />
      </CodeEntry>
    );
  }
  return draft.step === REVIEW_STEP ? (
    <ReviewStep draft={draft} submission={submission} onDiscard={discard} />
  ) : (
    <FormStep key={draft.step.name} draft={draft} onDiscard={discard} />
  );
}

function Conflict({ code, field, value, onSignIn, onCorrect }) {
  const { t } = useTranslation();
  return (
    <Screen
      back
      title={t('membership.apply.title')}
      footer={
        <>
          <Button label={t('welcome.signIn')} onPress={onSignIn} />
          <Button
            variant="secondary"
            label={t(`membership.conflict.${field}.correct`)}
            onPress={onCorrect}
          />
        </>
      }
    >
      <EmptyState
        icon="account-key-outline"
        title={t(`refusals.${code}`)}
        message={t(`membership.conflict.${field}.message`, { value })}
      />
      <SupportCard />
    </Screen>
  );
}
