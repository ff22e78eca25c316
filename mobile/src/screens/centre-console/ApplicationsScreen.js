import { LINK_STATUSES } from '@otobanko/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, StatusFilter } from '../../components';
import { DecisionDialog } from './DecisionDialog';
import { LinkCard } from './LinkCard';
import { useLinkCounts, useLinks } from './useLinks';

export function ApplicationsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('pending');
  const [decision, setDecision] = useState(null);
  const links = useLinks(status);
  const counts = useLinkCounts();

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
        renderItem={link => <LinkCard link={link} onDecide={setDecision} />}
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
      {decision && (
        <DecisionDialog {...decision} onClose={() => setDecision(null)} />
      )}
    </Screen>
  );
}
