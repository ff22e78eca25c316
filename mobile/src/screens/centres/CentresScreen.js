import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkCard, PagedList, Screen, SearchBox } from '../../components';
import { useProfile } from '../../hooks';
import { DirectoryCard } from './DirectoryCard';
import { useCentres, useLinkApplication } from './useCentres';

export function CentresScreen() {
  const { t } = useTranslation();
  const { approvedCentres } = useProfile();
  const [q, setQ] = useState('');
  const centres = useCentres(q);
  const apply = useLinkApplication();
  const isNewcomer =
    approvedCentres.length === 0 &&
    !centres.items.some(centre => centre.link?.status === 'approved');

  return (
    <Screen
      eyebrow={t('centres.eyebrow')}
      title={t('centres.title')}
      scroll={false}
    >
      <PagedList
        query={centres}
        filters={
          <SearchBox placeholder={t('centres.search')} onSearch={setQ} />
        }
        intro={isNewcomer && !q && <FirstStep />}
        renderItem={centre => (
          <DirectoryCard
            centre={centre}
            isApplying={apply.isPending && apply.input === centre.id}
            onApply={() => apply.run(centre.id)}
          />
        )}
        empty={{
          icon: 'store-search-outline',
          title: t('centres.empty.title'),
          message: q ? t('centres.empty.noMatch') : t('centres.empty.noneYet'),
        }}
      />
    </Screen>
  );
}

function FirstStep() {
  const { t } = useTranslation();
  return (
    <DarkCard
      eyebrow={t('centres.firstStep.eyebrow')}
      title={t('centres.firstStep.title')}
      message={t('centres.firstStep.message')}
    />
  );
}
