import { useTranslation } from 'react-i18next';
import { BusinessList } from './BusinessList';
import { useBusinessCounts } from './useBusinesses';

const VIEWS = ['approved', 'suspended', 'rejected', 'all'];

export function MembersScreen() {
  const { t } = useTranslation();
  const counts = useBusinessCounts();
  return (
    <BusinessList
      eyebrow={t('admin.members.eyebrow')}
      title={
        counts
          ? t('admin.members.title', {
              count: counts.approved + counts.suspended,
            })
          : t('labels.tab.Members')
      }
      views={VIEWS}
      counts={counts}
    />
  );
}
