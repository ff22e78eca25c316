import { searchForm } from '@otobanko/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useProfileQuery } from '../../auth/useProfileQuery';
import {
  CENTRE_ICON,
  Chip,
  Column,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../components';
import {
  useOffline,
  useProfile,
  useSchemaForm,
  useScreenQuery,
  useToast,
} from '../../hooks';
import { PartCard } from './PartCard';
import { SearchForm } from './SearchForm';
import { usePartSearch } from './usePartSearch';

export function SearchScreen({ route }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const toast = useToast();
  const search = usePartSearch(route.params);
  const form = useSchemaForm(
    searchForm,
    { part: '' },
    { mode: 'onSubmit', reValidateMode: 'onSubmit' },
  );
  const { centre, recent } = search;
  // An approval shows up here by itself.
  useScreenQuery({ ...useProfileQuery(), poll: !centre });

  const submit = form.handleSubmit(({ part }) => {
    Keyboard.dismiss();
    toast.hideAction();
    search.find(part);
  });

  function repeat(part) {
    form.setValue('part', part);
    submit();
  }

  // The result goes too: under the next number, its button would add the wrong part.
  function readyForNext() {
    search.clear();
    form.setValue('part', '');
    form.setFocus('part');
  }

  return (
    <Screen
      title={t('search.title')}
      offlineNote={t('search.offline')}
      header={
        <SearchForm
          form={form}
          search={search}
          disabled={isOffline || !centre}
          onSubmit={() => submit()}
        />
      }
    >
      {!centre && <NoCentre />}
      {centre && search.part && (
        <Results search={search} onAdded={readyForNext} />
      )}
      {centre && recent.length > 0 && (
        <RecentSearches parts={recent} disabled={isOffline} onPress={repeat} />
      )}
      {centre && !search.part && (
        <EmptyState
          icon="magnify"
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      )}
    </Screen>
  );
}

function NoCentre() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMain = useProfile().user.role === 'main';
  return (
    <EmptyState
      icon={CENTRE_ICON}
      title={t('search.noCentre.title')}
      message={
        isMain ? t('search.noCentre.apply') : t('search.noCentre.askMainUser')
      }
      action={
        isMain && {
          label: t('search.noCentre.action'),
          onPress: () => navigation.navigate('Centres'),
        }
      }
    />
  );
}

function Results({ search, onAdded }) {
  const { t } = useTranslation();
  const { query, centre, brand, part } = search;
  return (
    <QueryView query={query}>
      {items =>
        items.length === 0 ? (
          <EmptyState
            icon="magnify-close"
            tone="neutral"
            title={t('search.none.title')}
            message={t('search.none.message', {
              part,
              brands: brand || centre.brands.join(', '),
            })}
            action={
              brand
                ? {
                    label: t('search.none.action'),
                    variant: 'secondary',
                    onPress: () => search.chooseBrand(''),
                  }
                : null
            }
          />
        ) : (
          items.map(item => (
            <PartCard
              key={`${part} ${item.brand}`}
              centre={centre}
              item={item}
              onAdded={onAdded}
            />
          ))
        )
      }
    </QueryView>
  );
}

function RecentSearches({ parts, disabled, onPress }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="heading" role="heading">
        {t('search.recent')}
      </Text>
      <Row wrap gap="xs">
        {parts.map(part => (
          <Chip
            key={part}
            label={part}
            disabled={disabled}
            onPress={() => onPress(part)}
          />
        ))}
      </Row>
    </Column>
  );
}
