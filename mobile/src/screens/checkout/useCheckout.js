import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { useSubmitOrder } from '../../cart/useSubmitOrder';
import { useOffline, useToast } from '../../hooks';
import { atPrices, obstacleTo, requestFor } from './choices';
import { useChoices } from './useChoices';

export function useCheckout(group, { unconfirmed, onEarlierOrder }) {
  const { t } = useTranslation();
  const { centre } = group;
  const isOffline = useOffline();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [choices, choose] = useChoices(group, unconfirmed);
  const [confirmedChanges, setConfirmedChanges] = useState([]);
  const [priceChanges, setPriceChanges] = useState(null);

  const lines = atPrices(group.lines, confirmedChanges);

  const command = useSubmitOrder({
    prices_changed: ({ changes }) => setPriceChanges(changes),
    key_used: onEarlierOrder,
    not_found() {
      choose({ shippingAddressId: undefined, invoiceAddressId: undefined });
      queryClient.invalidateQueries({ queryKey: queryKeys.addresses });
      toast.showError(t('checkout.addressGone'));
    },
  });
  const submit = priced =>
    command.run({
      request: requestFor(centre, priced, choices),
      centreName: centre.name,
    });

  return {
    lines,
    choices,
    // While an order is on its way, the screen goes on showing what was sent.
    choose: change => command.isPending || choose(change),
    obstacle: isOffline ? 'offline' : obstacleTo(group, choices),
    isSubmitting: command.isPending,
    submit: () => submit(lines),
    priceChanges,
    declinePrices: () => setPriceChanges(null),
    confirmPrices() {
      setConfirmedChanges([...priceChanges, ...confirmedChanges]);
      setPriceChanges(null);
      submit(atPrices(lines, priceChanges));
    },
  };
}
