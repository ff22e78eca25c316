import { useTranslation } from 'react-i18next';
import { Card, Text, Timeline } from '../../components';
import { useDates } from '../../hooks';
import { useSide } from './useOrders';

const ENDING_TONES = {
  completed: 'good',
  rejected: 'bad',
  cancelled: 'neutral',
};

export function OrderHistory({ events }) {
  const { t } = useTranslation();
  const dates = useDates();
  const side = useSide();
  return (
    <Card title={t('orders.history')}>
      {events.length === 0 ? (
        <Text variant="small">{t(`orders.noEvents.${side}`)}</Text>
      ) : (
        <Timeline
          entries={events.map(({ to, reason, at }) => ({
            key: to,
            title: t([`orders.event.${to}`, `labels.status.${to}`]),
            body: reason,
            caption: dates.recent(at),
            tone: ENDING_TONES[to],
          }))}
        />
      )}
    </Card>
  );
}
