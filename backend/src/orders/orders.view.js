// What each side sees of an order, and may do with it.
import { CURRENCY, nextStatuses, VOID_ORDER_STATUSES } from '@otobanko/shared';

export const sideOf = actor =>
  actor.role === 'centre_staff' ? 'centre' : 'business';

export function scopeOf({ id, role, businessId, serviceCentreId }) {
  if (role === 'centre_staff') return { centreId: serviceCentreId };
  return role === 'main' ? { businessId } : { businessId, placedByUserId: id };
}

/** Adds to `order` in place: copying twenty wide rows would take a tenth of a list's time. */
export function viewOf(order, side, lines = []) {
  const { id, status, paymentStatus, paymentWasRequired, timesPaid, centre } =
    order;
  const isVoid = VOID_ORDER_STATUSES.includes(status);
  const isUndecided = status === 'submitted';
  const awaitsPayment =
    isUndecided &&
    paymentWasRequired &&
    centre.paymentMode === 'required' &&
    timesPaid === 0;
  const isOverStock = line => line.orderId === id && line.quantity > line.stock;
  return Object.assign(order, {
    currency: CURRENCY,
    awaitsPayment,
    nextStatuses: nextStatuses(order, side).filter(
      next => !awaitsPayment || next !== 'accepted',
    ),
    canPay:
      side === 'business' &&
      !isVoid &&
      centre.paymentMode !== 'none' &&
      ['unpaid', 'failed'].includes(paymentStatus),
    refundDue: timesPaid > (isVoid ? 0 : 1),
    overStockLines: isUndecided ? lines.filter(isOverStock).length : 0,
  });
}
