import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FilterChips,
  PagedList,
  Screen,
  SearchBox,
} from '../../components';
import { businessTypeOptions } from '../../utils/applications';
import { BusinessCard } from './BusinessCard';
import { useBusinesses } from './useBusinesses';

const VIEW_FILTERS = {
  pending: { status: 'pending' },
  flagged: { status: 'pending', flagged: true },
  resubmitted: { status: 'pending', resubmitted: true },
  rejected: { status: 'rejected' },
  approved: { status: 'approved' },
  suspended: { status: 'suspended' },
  all: {},
};

/** A screen of businesses, narrowed by one of `views`, a type and a search. */
export function BusinessList({ views, counts, ...heading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState(views[0]);
  const [q, setQ] = useState('');
  const [type, setType] = useState(null);
  const [showsTypes, setShowsTypes] = useState(false);
  const filters = { ...VIEW_FILTERS[view], type, q };
  const query = useBusinesses(filters);

  function toggleTypes() {
    setShowsTypes(!showsTypes);
    setType(null);
  }

  function widen() {
    setView('all');
    setType(null);
  }

  const open = business =>
    navigation.navigate('Review', {
      businessId: business.id,
      place: filters.status === 'pending' ? query.placeOf(business) : null,
    });

  const noMatch = {
    icon: 'magnify',
    title: t('admin.list.noMatch.title'),
    message: t('admin.list.noMatch.message'),
    action: (view !== 'all' || type) && {
      variant: 'secondary',
      label: t('admin.list.noMatch.widen'),
      onPress: widen,
    },
  };
  const none = {
    icon: 'inbox-outline',
    title: t(`admin.views.${view}.none`),
    message: t(`admin.views.${view}.holds`),
  };

  return (
    <Screen
      {...heading}
      scroll={false}
      right={
        <Button
          variant="link"
          icon={showsTypes ? 'filter-remove-outline' : 'filter-outline'}
          label={t('admin.type')}
          aria-expanded={showsTypes}
          onPress={toggleTypes}
        />
      }
    >
      <PagedList
        query={query}
        empty={q || type ? noMatch : none}
        filters={
          <>
            <SearchBox placeholder={t('admin.list.search')} onSearch={setQ} />
            <FilterChips
              label={t('common.statusFilter')}
              options={views.map(value => ({
                value,
                label: t(`admin.views.${value}.label`),
                count: counts?.[value],
              }))}
              value={view}
              onChange={setView}
            />
            {showsTypes && <TypeChips value={type} onChange={setType} />}
          </>
        }
        renderItem={business => (
          <BusinessCard
            business={business}
            showsStatus={!filters.status}
            onPress={() => open(business)}
          />
        )}
      />
    </Screen>
  );
}

function TypeChips(props) {
  const { t } = useTranslation();
  const everyType = { value: null, label: t('admin.list.everyType') };
  return (
    <FilterChips
      label={t('fields.type')}
      options={[everyType, ...businessTypeOptions(t)]}
      {...props}
    />
  );
}
