import { useQueryClient } from '@tanstack/react-query';

/**
 * Edits the paged lists under a key, so that a saved change shows at once and
 * not only when they have been read again.
 */
export function useLoadedLists() {
  const queryClient = useQueryClient();

  function edit(listsKey, editItems) {
    const loaded = queryClient
      .getQueryCache()
      .findAll({ queryKey: listsKey, predicate: query => query.state.data });
    for (const { queryKey, state } of loaded) {
      const pages = state.data.pages.map(page => ({
        ...page,
        items: editItems(page.items),
      }));
      // The other rows are as old as they were.
      queryClient.setQueryData(
        queryKey,
        { ...state.data, pages },
        { updatedAt: state.dataUpdatedAt },
      );
    }
  }

  return {
    update: (listsKey, id, change) =>
      edit(listsKey, items =>
        items.map(item => (item.id === id ? { ...item, ...change } : item)),
      ),
    remove: (listsKey, id) =>
      edit(listsKey, items => items.filter(item => item.id !== id)),
  };
}
