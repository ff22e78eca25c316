import { formatMoney } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../components';
import { useOffline } from '../hooks';
import { useSubmissions } from './CartProvider';
import { subtotalOf } from './groups';
import { useSubmitOrder } from './useSubmitOrder';

/** The order's lines may have left the cart already, so this repeats the stored request. */
export function UnconfirmedOrder({ submission }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const submit = useSubmitOrder();
  const [, keep] = useSubmissions();
  const { key, request, centreName } = submission;
  return (
    <Notice
      role="alert"
      title={t('checkout.unconfirmed.title')}
      message={t('checkout.unconfirmed.message', {
        centre: centreName,
        amount: formatMoney(subtotalOf(request.lines)),
      })}
    >
      <Button
        variant="secondary"
        label={t('checkout.unconfirmed.action')}
        disabled={isOffline}
        loading={submit.isPending}
        onPress={() => submit.run(submission)}
      />
      <Button
        variant="link"
        label={t('checkout.unconfirmed.dismiss')}
        disabled={submit.isPending}
        // The key stays, so the next order still learns whether this one arrived.
        onPress={() => keep(request.centreId, { key })}
      />
    </Notice>
  );
}
