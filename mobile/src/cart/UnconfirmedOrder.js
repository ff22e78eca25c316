import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../components';
import { useOffline } from '../hooks';
import { useSubmitOrder } from './useSubmitOrder';

export function UnconfirmedNotice({ submission, children }) {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      title={t('checkout.unconfirmed.title')}
      message={t('checkout.unconfirmed.message', {
        centre: submission.centreName,
      })}
    >
      {children}
    </Notice>
  );
}

/** The order's lines may have left the cart already, so this repeats the stored request. */
export function UnconfirmedOrder({ submission }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const submit = useSubmitOrder();
  return (
    <UnconfirmedNotice submission={submission}>
      <Button
        variant="secondary"
        label={t('checkout.unconfirmed.action')}
        disabled={isOffline}
        loading={submit.isPending}
        onPress={() => submit.run(submission)}
      />
    </UnconfirmedNotice>
  );
}
