import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry, EmptyState, Screen } from '../../components';
import { useAbout, useOpenLink, useServices } from '../../hooks';

export function CodeScreen({ route }) {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const [suspension, setSuspension] = useState(null);

  if (suspension) return <Suspended reason={suspension.reason} />;

  return (
    <CodeEntry
      title={t('welcome.signIn')}
      submitLabel={t('welcome.signIn')}
      purpose="sign_in"
      email={route.params.email}
      challengeId={route.params.challengeId}
      command={{
        send: api.auth.login,
        onSuccess: session.start,
        refusals: { business_suspended: setSuspension },
      }}
    />
  );
}

function Suspended({ reason }) {
  const { t } = useTranslation();
  const about = useAbout();
  const openLink = useOpenLink();
  return (
    <Screen back title={t('welcome.signIn')}>
      <EmptyState
        icon="pause-circle-outline"
        tone="bad"
        title={t('refusals.business_suspended')}
        message={reason}
        action={
          about && {
            label: t('common.help.subtitle'),
            onPress: () => openLink(`mailto:${about.supportEmail}`),
          }
        }
      />
    </Screen>
  );
}
