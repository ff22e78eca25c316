import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api/queryKeys';
import { useApi, useCommand, useToast } from '../hooks';
import { errorMessage } from '../utils/errors';
import { newUuid } from '../utils/uuid';
import { useCart, useSubmissions } from './CartProvider';

// The server looks for the key first, so its other refusals settle whether an order has it.
const BEFORE_THE_KEY = ['unauthenticated', 'server_error'];

const settles = error =>
  error.isRefusal && !BEFORE_THE_KEY.includes(error.code);

const paysNow = order => order.paymentChoice === 'pay_now' && order.canPay;

/**
 * Submits an order under a key that outlives a lost reply and a restart, then opens it.
 * A buyer who has left the screen meanwhile stays where they are, and a toast tells them.
 */
export function useSubmitOrder(refusals = {}) {
  const { t } = useTranslation();
  const api = useApi();
  const cart = useCart();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [submissions, keep] = useSubmissions();
  const wasSent = useRef(false);

  async function send({ request, centreName }) {
    const { centreId } = request;
    const key = submissions[centreId]?.key ?? newUuid();
    wasSent.current = false;
    await cart.flush();
    keep(centreId, { key, request, centreName });
    wasSent.current = true;
    try {
      const order = await api.orders.create(request, key);
      keep(centreId, undefined);
      return order;
    } catch (error) {
      if (settles(error)) {
        keep(centreId, error.code === 'key_used' ? undefined : { key });
        queryClient.invalidateQueries({ queryKey: queryKeys.cart });
      }
      throw error;
    }
  }

  function onSuccess(order) {
    const params = { orderId: order.id };
    const message = paysNow(order)
      ? t('checkout.sentUnpaid', { number: order.number })
      : t('checkout.sent', { number: order.number });
    const open = () => navigation.navigate('Order', params);
    queryClient.setQueryData(queryKeys.orders.detail(order.id), order);

    if (navigation.isFocused()) {
      navigation.popTo('Tabs');
      open();
      if (paysNow(order)) navigation.navigate('Payment', params);
      else toast.show(message);
    } else {
      toast.show(message, { label: t('checkout.viewOrder'), onPress: open });
    }
    cart.takeOut(order.lines.map(line => line.cartItemId));
  }

  function onError(error) {
    const isShown = navigation.isFocused();
    const reason = errorMessage(t, error);
    if (isShown && refusals[error.code]) refusals[error.code](error);
    else if (!wasSent.current || error.code === 'key_used')
      toast.showError(reason);
    else if (settles(error)) toast.showError(t('checkout.refused', { reason }));
    // The screen itself has a notice for this.
    else if (!isShown) toast.showError(t('checkout.unconfirmed.seeCart'));
  }

  return useCommand({
    send,
    onSuccess,
    onError,
    invalidates: [queryKeys.orders.lists],
  });
}
