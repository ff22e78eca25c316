import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  Text,
} from '../../components';
import { useServices } from '../../hooks';
import { hostOf, resultOf } from '../../payments/addresses';
import { usePaymentAttempt } from '../../payments/usePaymentAttempt';

export function PaymentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const payment = usePaymentAttempt(route.params.orderId, navigation.goBack);
  const [address, setAddress] = useState(null);
  const host = hostOf(address ?? payment.attempt?.url);

  return (
    <Screen
      back
      closes
      scroll={false}
      title={t('payment.title')}
      subtitle={
        host && (
          <Text variant="small" centred>
            {host}
          </Text>
        )
      }
    >
      <PaymentPage
        {...payment}
        onNavigate={setAddress}
        onGiveUp={navigation.goBack}
      />
    </Screen>
  );
}

function PaymentPage({
  attempt,
  start,
  hasResult,
  isUnreported,
  finish,
  onNavigate,
  onGiveUp,
}) {
  const { t } = useTranslation();
  const { PaymentView } = useServices();
  const [hasFailed, setFailed] = useState(false);

  if (start.error)
    return <ErrorState error={start.error} onRetry={start.run} />;
  if (isUnreported) {
    return (
      <EmptyState
        icon="clock-outline"
        tone="waiting"
        title={t('payment.unknown.title')}
        message={t('payment.unknown.message')}
      />
    );
  }
  if (!attempt || hasResult) return <LoadingState />;
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title={t('payment.pageFailed.title')}
        message={t('payment.pageFailed.message')}
        action={{ label: t('payment.pageFailed.action'), onPress: onGiveUp }}
      />
    );
  }
  return (
    <PaymentView
      url={attempt.url}
      returnUrl={attempt.returnUrl}
      onNavigate={onNavigate}
      onReturn={address => finish(resultOf(address))}
      onError={() => setFailed(true)}
    />
  );
}
