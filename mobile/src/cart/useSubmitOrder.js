import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../api/queryKeys';
import { useApi, useCommand } from '../hooks';
import { newUuid } from '../utils/uuid';
import { useCart, useSubmissions } from './CartProvider';

const paysNow = order => order.paymentChoice === 'pay_now' && order.canPay;

/** Submits an order under a key that outlives a lost reply and a restart, then opens it. */
export function useSubmitOrder(refusals) {
  const { t } = useTranslation();
  const api = useApi();
  const cart = useCart();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [submissions, keep] = useSubmissions();

  async function send({ request, centreName }) {
    const { centreId } = request;
    const key = submissions[centreId]?.key ?? newUuid();
    await cart.flush();
    keep(centreId, { key, request, centreName });
    try {
      const order = await api.orders.create(request, key);
      keep(centreId, undefined);
      return order;
    } catch (error) {
      // The server looks for the key first, so its other refusals prove that no order has it.
      if (error.code === 'key_used') keep(centreId, undefined);
      else if (error.isRefusal && error.code !== 'unauthenticated')
        keep(centreId, { key });
      if (error.isRefusal)
        queryClient.invalidateQueries({ queryKey: queryKeys.cart });
      throw error;
    }
  }

  return useCommand({
    send,
    refusals,
    success: order =>
      !paysNow(order) && t('checkout.sent', { number: order.number }),
    invalidates: [queryKeys.orders.lists],
    onSuccess(order) {
      queryClient.setQueryData(queryKeys.orders.detail(order.id), order);
      navigation.popTo('Tabs');
      navigation.navigate('Order', { orderId: order.id });
      if (paysNow(order)) navigation.navigate('Payment', { orderId: order.id });
      cart.takeOut(order.lines.map(line => line.cartItemId));
    },
  });
}
