import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DarkCard, Dialog, PagedList, Screen } from '../../components';
import { useAbout, useOffline, useOpenLink } from '../../hooks';
import { InviteDialog } from './InviteDialog';
import { SubUserCard } from './SubUserCard';
import { useActivation, useSubUsers } from './useSubUsers';

export function SubUsersScreen() {
  const { t } = useTranslation();
  const subUsers = useSubUsers();
  const [leaver, setLeaver] = useState(null);
  const stopAsking = () => setLeaver(null);
  const activation = useActivation(stopAsking);
  const seats = subUsers.firstPage;

  return (
    <Screen
      back
      title={t('account.subUsers.title')}
      offlineNote={t('account.offline')}
      scroll={false}
      footer={seats && (seats.limit > 0 ? <InviteButton /> : <AskForSeats />)}
    >
      <PagedList
        query={subUsers}
        intro={seats && <Seats used={seats.used} limit={seats.limit} />}
        renderItem={user => (
          <SubUserCard
            user={user}
            isChanging={activation.isPending && activation.input.id === user.id}
            onDeactivate={() => setLeaver(user)}
            onReactivate={() => activation.run({ id: user.id, active: true })}
          />
        )}
        empty={{
          icon: 'account-multiple-outline',
          title: t('account.subUsers.empty.title'),
          message: t('account.subUsers.empty.message'),
        }}
      />
      {leaver && (
        <Dialog
          title={t('account.subUsers.deactivate.title')}
          subject={leaver.name}
          message={t('account.subUsers.deactivate.message')}
          confirmLabel={t('account.subUsers.deactivate.label')}
          destructive
          loading={activation.isPending}
          onConfirm={() => activation.run({ id: leaver.id, active: false })}
          onClose={stopAsking}
        />
      )}
    </Screen>
  );
}

function Seats({ used, limit }) {
  const { t } = useTranslation();
  return (
    <DarkCard
      eyebrow={t('fields.subUserLimit')}
      title={t('account.subUsers.seats.used', { used, limit })}
      message={used >= limit && t('account.subUsers.seats.full')}
      progress={limit > 0 ? Math.min(used / limit, 1) : undefined}
    />
  );
}

/** It stays open when the seats are full: the limit may just have been raised. */
function InviteButton() {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const [isInviting, setInviting] = useState(false);
  return (
    <>
      <Button
        icon="account-plus-outline"
        label={t('account.subUsers.invite.title')}
        disabled={isOffline}
        onPress={() => setInviting(true)}
      />
      {isInviting && <InviteDialog onClose={() => setInviting(false)} />}
    </>
  );
}

function AskForSeats() {
  const { t } = useTranslation();
  const about = useAbout();
  const openLink = useOpenLink();
  return (
    <Button
      icon="email-outline"
      label={t('common.help.subtitle')}
      disabled={!about}
      onPress={() => openLink(`mailto:${about.supportEmail}`)}
    />
  );
}
