import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api/queryKeys';
import { useStorage } from '../auth/SessionProvider';
import {
  useApi,
  useScreenQuery,
  useStore,
  useStoredState,
  useToast,
} from '../hooks';
import { errorMessage } from '../utils/errors';
import { createCartStore } from './cartStore';
import { groupsOf } from './groups';

// The banner and the sign-in screen already say these, and the edit is kept.
const SAID_ELSEWHERE = ['offline', 'unauthenticated'];

const CartContext = createContext(null);

const cartQuery = cart => ({ queryKey: queryKeys.cart, queryFn: cart.refresh });

export function CartProvider({ children }) {
  const { i18n } = useTranslation();
  const api = useApi();
  const storage = useStorage();
  const toast = useToast();
  const [submissions, setSubmissions] = useStoredState('submissions', {});
  const [cart] = useState(() =>
    createCartStore({
      api,
      storage,
      onError(error) {
        if (SAID_ELSEWHERE.includes(error.code)) return;
        const { t } = i18n;
        toast.showError(
          error.isRefusal
            ? t('cart.refused', { reason: errorMessage(t, error) })
            : t('cart.unsaved'),
        );
      },
    }),
  );
  useQuery(cartQuery(cart));

  const value = useMemo(
    () => ({ cart, submissions, setSubmissions }),
    [cart, submissions, setSubmissions],
  );
  return <CartContext value={value}>{children}</CartContext>;
}

export const useCart = () => useContext(CartContext).cart;

export const useCartSize = () =>
  useStore(useCart(), state => state.shown.items.length);

/** A query whose data is the cart's groups. It refreshes whenever its screen is shown. */
export function useCartGroups() {
  const cart = useCart();
  const { shown, isKnown } = useStore(cart);
  const { error, isError, isFetching, refetch } = useScreenQuery(
    cartQuery(cart),
  );
  const data = useMemo(
    () => (isKnown ? groupsOf(shown) : undefined),
    [shown, isKnown],
  );
  return { data, error, isError, isFetching, refetch };
}

/** By centre id: `{key}`, with `request` and `centreName` while an order's outcome is unknown. */
export function useSubmissions() {
  const { submissions, setSubmissions } = useContext(CartContext);
  const keep = (centreId, submission) =>
    setSubmissions(all => ({ ...all, [centreId]: submission }));
  return [submissions, keep];
}

export function useUnconfirmedOrders() {
  const [submissions] = useSubmissions();
  return Object.values(submissions).filter(submission => submission?.request);
}
