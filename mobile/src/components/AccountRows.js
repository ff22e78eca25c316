import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAbout,
  useCommand,
  useOpenLink,
  useProfile,
  useServices,
} from '../hooks';
import { Card } from './Card';
import { Dialog } from './Dialog';
import { IconRow, IconTile } from './IconRow';
import { LanguageSwitch } from './LanguageSwitch';
import { Divider, Row } from './Layout';
import { Text } from './Text';

/** What ends every role's own screen. `deletion` rewords the last row and its dialog. */
export function AccountRows({ deletion }) {
  return (
    <>
      <Card>
        <LanguageRow />
        <HelpRows />
      </Card>
      <Card>
        <SignOutRow />
        <Divider />
        <DeleteAccountRow {...deletion} />
      </Card>
    </>
  );
}

function LanguageRow() {
  const { t } = useTranslation();
  return (
    <Row wrap spread>
      <Row gap="md">
        <IconTile icon="translate" />
        <Text variant="heading">{t('common.language')}</Text>
      </Row>
      <LanguageSwitch />
    </Row>
  );
}

function HelpRows() {
  const { t } = useTranslation();
  const about = useAbout();
  const openLink = useOpenLink();
  if (!about) return null;
  return (
    <>
      <Divider />
      <IconRow
        icon="lifebuoy"
        title={t('common.help.title')}
        subtitle={t('common.help.subtitle')}
        onPress={() => openLink(`mailto:${about.supportEmail}`)}
      />
      <Divider />
      <IconRow
        icon="shield-lock-outline"
        title={t('common.privacyNotice')}
        onPress={() => openLink(about.privacyUrl)}
      />
    </>
  );
}

/** A row that asks before it acts. */
function AskingRow({ icon, tone, label, subtitle, ...dialog }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={subtitle}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          confirmLabel={label}
          onClose={() => setAsking(false)}
          {...dialog}
        />
      )}
    </>
  );
}

function SignOutRow() {
  const { t } = useTranslation();
  const { api, session } = useServices();

  // Leaving works offline too. The server's half of the session then lapses unused.
  function signOut() {
    const { refreshToken } = session.get().tokens;
    session.forget();
    api.auth.logout({ refreshToken }).catch(() => {});
  }

  return (
    <AskingRow
      icon="logout"
      tone="neutral"
      label={t('common.signOut.label')}
      title={t('common.signOut.title')}
      message={t('common.signOut.message')}
      onConfirm={signOut}
    />
  );
}

function DeleteAccountRow(wording) {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const { user } = useProfile();
  const remove = useCommand({
    send: api.auth.deleteAccount,
    onSuccess: session.forget,
  });
  return (
    <AskingRow
      icon="trash-can-outline"
      tone="bad"
      label={t('common.deleteAccount.label')}
      title={t('common.deleteAccount.title')}
      message={
        user.role === 'main'
          ? t('common.deleteAccount.mainMessage')
          : t('common.deleteAccount.message')
      }
      destructive
      loading={remove.isPending}
      onConfirm={remove.run}
      {...wording}
    />
  );
}
