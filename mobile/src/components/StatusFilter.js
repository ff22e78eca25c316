import { useTranslation } from 'react-i18next';
import { FilterChips } from './Chips';

/** Narrows a list to one of `statuses`, where null stands for all of them. */
export function StatusFilter({ statuses, counts, ...choice }) {
  const { t } = useTranslation();
  return (
    <FilterChips
      label={t('common.statusFilter')}
      options={statuses.map(status => ({
        value: status,
        label: status ? t(`labels.status.${status}`) : t('common.anyStatus'),
        count: counts?.[status],
      }))}
      {...choice}
    />
  );
}
