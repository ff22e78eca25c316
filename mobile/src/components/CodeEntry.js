import { codeForm, LIMITS } from '@otobanko/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApi, useCommand, useSchemaForm } from '../hooks';
import { fonts, type } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconRow } from './IconRow';
import { Column } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { FormField } from './TextField';

const RESEND_AFTER_SECONDS = 30;

/** It goes by the clock, since timers stand still while the user is in their mail app. */
function useCountdown(seconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const passed = Math.max(0, Math.round((now - startedAt) / 1000));
  const isRunning = passed < seconds;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return [isRunning ? seconds - passed : 0, () => setStartedAt(Date.now())];
}

/**
 * The screen that takes the code mailed for `challengeId`, and can mail another.
 * `command` holds options for `useCommand`, whose `send` gets `{challengeId, code}`.
 */
export function CodeEntry({
  title,
  back = true,
  email,
  purpose,
  challengeId,
  submitLabel,
  command,
  children,
}) {
  const { t } = useTranslation();
  const api = useApi();
  const [latestId, setLatestId] = useState(challengeId);
  const [wait, restartWait] = useCountdown(RESEND_AFTER_SECONDS);
  const form = useSchemaForm(codeForm, { code: '' }, { mode: 'onSubmit' });

  const confirm = useCommand({
    ...command,
    refusals: {
      wrong_code: ({ code }) =>
        form.setError('code', { message: code }, { shouldFocus: true }),
      ...command.refusals,
    },
  });
  const resend = useCommand({
    send: () => api.auth.sendCode({ email, purpose }),
    success: t('common.code.resent'),
    onSuccess(challenge) {
      setLatestId(challenge.challengeId);
      form.reset();
      restartWait();
    },
  });
  const submit = form.handleSubmit(({ code }) =>
    confirm.run({ challengeId: latestId, code }),
  );

  function takeDigits(text) {
    const code = text.replace(/\D/g, '').slice(0, LIMITS.codeDigits);
    // A key pressed after the last digit must not spend another of the five tries.
    if (code === form.getValues('code')) return;
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === LIMITS.codeDigits) submit();
  }

  return (
    <Screen
      title={title}
      back={back}
      footer={
        <Button
          label={submitLabel}
          loading={confirm.isPending}
          onPress={submit}
        />
      }
    >
      <Card lead>
        <IconRow
          icon="email-outline"
          title={t('common.code.title')}
          subtitle={email}
        />
        <FormField
          form={form}
          name="code"
          label={t('common.code.label')}
          hint={t('common.code.hint')}
          kind="digits"
          autoComplete="one-time-code"
          autoFocus
          enterKeyHint="done"
          onChangeText={takeDigits}
          onSubmitEditing={submit}
          fontFamily={fonts.heavy}
          inputStyle={styles.code}
        />
      </Card>
      {children}
      <Column>
        <Text variant="small" centred>
          {t('common.code.missing')}
        </Text>
        <Button
          variant="link"
          label={
            wait
              ? t('common.code.resendIn', { seconds: wait })
              : t('common.code.resend')
          }
          disabled={wait > 0}
          loading={resend.isPending}
          onPress={resend.run}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    height: 60,
    fontSize: type.hero.fontSize,
    textAlign: 'center',
  },
});
