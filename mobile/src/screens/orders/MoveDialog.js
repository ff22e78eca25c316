import { formatMoney, VOID_ORDER_STATUSES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { Notice, ReasonDialog } from '../../components';
import { useOrderMove, useSide } from './useOrders';

const USUAL_REJECTIONS = ['outOfStock', 'discontinued', 'superseded'];

/** No move can be taken back, so each one asks first. */
export function MoveDialog({ order, to, onClose }) {
  const { t } = useTranslation();
  const side = useSide();
  const move = useOrderMove(order, to, onClose);
  const otherSide = side === 'centre' ? order.business : order.centre;
  const isVoiding = VOID_ORDER_STATUSES.includes(to);
  const isRejecting = to === 'rejected';

  return (
    <ReasonDialog
      title={t(`orders.move.${to}.title`)}
      subject={`${order.number}\n${otherSide.name}`}
      message={t(`orders.move.${to}.message`)}
      label={t(`orders.move.${to}.field`)}
      confirmLabel={t(`orders.move.${to}.label`)}
      cancelLabel={isVoiding ? t('orders.keep') : t('orders.notYet')}
      presets={
        isRejecting &&
        USUAL_REJECTIONS.map(name =>
          t(`orders.usualRejections.${name}`, { returnObjects: true }),
        )
      }
      optional={!isRejecting}
      destructive={isVoiding}
      loading={move.isPending}
      onConfirm={move.run}
      onClose={onClose}
    >
      {isVoiding && order.paymentStatus === 'paid' && (
        <Notice
          icon="cash-refund"
          message={t(`orders.advice.${side}.willRefund`, {
            amount: formatMoney(order.subtotal),
          })}
        />
      )}
    </ReasonDialog>
  );
}
