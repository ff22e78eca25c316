import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { DAY } from '../utils/dates';

/** All that reads offline, beside the cart and the profile. */
export const PERSISTED_KEYS = [queryKeys.orders.all, queryKeys.addresses];

const KEPT_FOR = 30 * DAY;
const PAGES_KEPT = 2;

const asIs = value => value;
const isSearch = query => query.queryKey.some(part => part?.q);

const isWorthKeeping = query =>
  PERSISTED_KEYS.some(queryKey => matchQuery({ queryKey }, query)) &&
  !isSearch(query) &&
  Date.now() - query.state.dataUpdatedAt < KEPT_FOR;

const firstPages = data =>
  data.pages
    ? {
        pages: data.pages.slice(0, PAGES_KEPT),
        pageParams: data.pageParams.slice(0, PAGES_KEPT),
      }
    : data;

export const createPersistOptions = storage => ({
  persister: createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: storage.read,
      setItem: storage.write,
      removeItem: storage.remove,
    },
    serialize: asIs,
    deserialize: asIs,
    throttleTime: 250,
  }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: isWorthKeeping,
    serializeData: firstPages,
  },
});
