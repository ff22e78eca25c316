// What each side sees of an order, and may do with it.
import { CURRENCY, nextStatuses, VOID_ORDER_STATUSES } from '@otobanko/shared';

export const sideOf = actor =>
  actor.role === 'centre_staff' ? 'centre' : 'business';

export function scopeOf({ id, role, businessId, serviceCentreId }) {
  if (role === 'centre_staff') return { centreId: serviceCentreId };
  return role === 'main' ? { businessId } : { businessId, placedByUserId: id };
}

export function viewOf(
  { paymentWasRequired, paymentMode, timesPaid, ...order },
  side,
) {
  const isVoid = VOID_ORDER_STATUSES.includes(order.status);
  const awaitsPayment =
    order.status === 'submitted' &&
    paymentWasRequired &&
    paymentMode === 'required' &&
    timesPaid === 0;
  return {
    ...order,
    currency: CURRENCY,
    awaitsPayment,
    nextStatuses: nextStatuses(order, side).filter(
      status => !awaitsPayment || status !== 'accepted',
    ),
    canPay:
      side === 'business' &&
      !isVoid &&
      paymentMode !== 'none' &&
      ['unpaid', 'failed'].includes(order.paymentStatus),
    refundDue: timesPaid > (isVoid ? 0 : 1),
  };
}
