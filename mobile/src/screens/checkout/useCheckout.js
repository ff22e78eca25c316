import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../api/queryKeys';
import { useSubmitOrder } from '../../cart/useSubmitOrder';
import { useOffline, useToast } from '../../hooks';
import { atPrices, firstChoices, obstacleTo, requestFor } from './choices';

export function useCheckout(group, { unconfirmed, onEarlierOrder }) {
  const { t } = useTranslation();
  const { centre } = group;
  const isOffline = useOffline();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [choices, setChoices] = useState(() =>
    firstChoices(centre, unconfirmed?.request),
  );
  const [confirmedChanges, setConfirmedChanges] = useState([]);
  const [priceChanges, setPriceChanges] = useState(null);

  const lines = atPrices(group.lines, confirmedChanges);
  const choose = change => setChoices(current => ({ ...current, ...change }));

  const command = useSubmitOrder({
    prices_changed: ({ changes }) => setPriceChanges(changes),
    key_used: onEarlierOrder,
    // The banner and the notice of an unconfirmed order say it better than a toast.
    offline() {},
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
    choose,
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
