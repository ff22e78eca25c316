import { useTranslation } from 'react-i18next';
import { BusinessList } from './BusinessList';
import { useBusinessCounts } from './useBusinesses';

const VIEWS = ['pending', 'flagged', 'resubmitted', 'rejected', 'all'];

export function QueueScreen() {
  const { t } = useTranslation();
  const counts = useBusinessCounts();
  return (
    <BusinessList
      eyebrow={t('admin.queue.eyebrow')}
      title={
        counts
          ? t('admin.queue.title', { count: counts.pending })
          : t('labels.tab.Queue')
      }
      views={VIEWS}
      counts={counts}
    />
  );
}
