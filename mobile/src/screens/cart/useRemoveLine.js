import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCart } from '../../cart/CartProvider';
import { DOUBLE_TAP_MS } from '../../components';
import { useToast } from '../../hooks';

export function useRemoveLine() {
  const { t } = useTranslation();
  const cart = useCart();
  const toast = useToast();
  const removedAt = useRef(0);

  return useCallback(
    ({ id, partNumber, orderable }) => {
      // The next line slides under the thumb, and a double tap would remove it too.
      if (Math.abs(Date.now() - removedAt.current) < DOUBLE_TAP_MS) return;
      removedAt.current = Date.now();
      const undo = cart.remove(id);
      toast.show(
        t('cart.removed', { partNumber }),
        orderable ? { label: t('cart.undo'), onPress: undo } : undefined,
      );
    },
    [cart, t, toast],
  );
}
