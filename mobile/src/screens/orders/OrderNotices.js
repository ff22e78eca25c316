import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useSide } from './useOrders';

const NOTICES = [
  {
    name: 'refundDue',
    tone: 'bad',
    icon: 'cash-refund',
    applies: order => order.refundDue,
  },
  {
    name: 'suspended',
    tone: 'bad',
    icon: 'pause-circle-outline',
    applies: order => order.business.suspended,
  },
  {
    name: 'paymentPending',
    icon: 'clock-outline',
    applies: order => order.paymentStatus === 'pending',
  },
  {
    name: 'awaitsPayment',
    icon: 'credit-card-clock-outline',
    applies: order => order.awaitsPayment && order.paymentStatus !== 'pending',
  },
  { name: 'overStock', applies: order => order.overStockLines > 0 },
];

/** What needs attention on an order. `brief` leaves out the advice to each side. */
export function OrderNotices({ order, brief }) {
  const { t } = useTranslation();
  const side = useSide();
  return NOTICES.filter(({ applies }) => applies(order)).map(
    ({ name, tone, icon }) => (
      <Notice
        key={name}
        tone={tone}
        icon={icon}
        title={t(`orders.notice.${name}`, { count: order.overStockLines })}
        message={!brief && t(`orders.advice.${side}.${name}`)}
      />
    ),
  );
}
