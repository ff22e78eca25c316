import { LINK_MOVES, LINK_STATUSES } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PagedList,
  ReasonDialog,
  Screen,
  StatusFilter,
} from '../../components';
import { LinkCard } from './LinkCard';
import { useLinkCounts, useLinkDecision, useLinks } from './useLinks';

export function ApplicationsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('pending');
  const [asking, setAsking] = useState(null);
  const links = useLinks(status);
  const counts = useLinkCounts();
  const stopAsking = () => setAsking(null);
  const decide = useLinkDecision(stopAsking);

  function begin(decision) {
    if (LINK_MOVES[decision.action].needsReason) setAsking(decision);
    else decide.run(decision);
  }

  return (
    <Screen title={t('labels.tab.Applications')} scroll={false}>
      <PagedList
        query={links}
        filters={
          <StatusFilter
            statuses={LINK_STATUSES}
            counts={counts}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={link => (
          <LinkCard
            link={link}
            underWay={decide.isPending ? decide.input : null}
            onDecide={begin}
          />
        )}
        empty={{
          icon: 'account-check-outline',
          title: t(`console.links.empty.${status}`),
          message: t('console.links.empty.message'),
          action: counts?.approved > 0 && {
            label: t('console.links.empty.action'),
            variant: 'secondary',
            onPress: () => setStatus('approved'),
          },
        }}
      />
      {asking && (
        <ReasonDialog
          title={t(`console.links.${asking.action}.title`)}
          subject={asking.link.business.name}
          message={t(`console.links.${asking.action}.message`)}
          confirmLabel={t(`console.links.${asking.action}.label`)}
          destructive
          loading={decide.isPending}
          onConfirm={reason => decide.run({ ...asking, reason })}
          onClose={stopAsking}
        />
      )}
    </Screen>
  );
}
