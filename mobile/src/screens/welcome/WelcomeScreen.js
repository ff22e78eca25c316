import { emailForm } from '@otobanko/shared';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Button,
  Card,
  Column,
  FormField,
  LanguageSwitch,
  Notice,
  OfflineBanner,
  Text,
} from '../../components';
import { useCommand, useSchemaForm, useServices, useStore } from '../../hooks';
import { colors, spacing } from '../../theme';
import { Hero } from './Hero';

export function WelcomeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <OfflineBanner />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <Hero />
        <SafeAreaView edges={['bottom']} style={styles.content}>
          <SignInCard
            knownEmail={route.params?.email}
            onCodeSent={challenge => navigation.navigate('Code', challenge)}
          />
          <Column gap="sm">
            <Text variant="small" centred>
              {t('welcome.notMember')}
            </Text>
            <Button
              variant="secondary"
              label={t('welcome.apply')}
              onPress={() => navigation.navigate('Apply')}
            />
          </Column>
          <View style={styles.language}>
            <LanguageSwitch />
          </View>
        </SafeAreaView>
      </ScrollView>
    </SafeAreaView>
  );
}

function SignInCard({ knownEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const { expiredEmail } = useStore(session);
  const values = { email: knownEmail ?? expiredEmail ?? '' };
  const form = useSchemaForm(emailForm, values, { values, mode: 'onSubmit' });
  const sendCode = useCommand({
    send: ({ email }) => api.auth.sendCode({ email, purpose: 'sign_in' }),
    form,
    onSuccess: ({ challengeId }, { email }) =>
      onCodeSent({ challengeId, email }),
  });
  const submit = form.handleSubmit(sendCode.run);

  return (
    <Card lead>
      <Column>
        <Text variant="section" role="heading">
          {t('welcome.signIn')}
        </Text>
        <Text variant="small">{t('welcome.how')}</Text>
      </Column>
      {expiredEmail && (
        <Notice icon="clock-outline" message={t('welcome.expired')} />
      )}
      <FormField
        form={form}
        name="email"
        kind="email"
        label={t('fields.email')}
        placeholder={t('welcome.emailExample')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={t('welcome.sendCode')}
        loading={sendCode.isPending}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  page: { flexGrow: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
  language: { alignItems: 'center', marginTop: 'auto' },
});
