import { formatMoney, VOID_ORDER_STATUSES } from '@otobanko/shared';
import { noted, quoted } from '../mail/paragraphs.js';

const MOVES = {
  accepted: { tr: 'kabul edildi', en: 'was accepted' },
  rejected: { tr: 'reddedildi', en: 'was rejected' },
  ready: { tr: 'teslime hazır', en: 'is ready for pickup' },
  shipped: { tr: 'kargoya verildi', en: 'was shipped' },
  completed: { tr: 'tamamlandı', en: 'is completed' },
  cancelled: { tr: 'iptal edildi', en: 'was cancelled' },
};

const DELIVERIES = {
  pickup: { tr: 'Teslimat: depodan teslim', en: 'Delivery: pickup' },
  shipping: { tr: 'Teslimat: kargo', en: 'Delivery: shipping' },
};

export function newOrderMail(
  { number, subtotal, delivery, note },
  business,
  lines,
) {
  const list = lines
    .map(line => `${line.quantity} × ${line.partNumber} ${line.description}`)
    .join('\n');
  const total = formatMoney(subtotal);
  return {
    tr: [
      `Yeni sipariş: ${number}`,
      `${business.name} sipariş verdi.`,
      list,
      `Toplam: ${total} (KDV dahil)`,
      DELIVERIES[delivery].tr,
      noted(note).tr,
    ],
    en: [
      `New order ${number}`,
      `${business.name} placed an order.`,
      list,
      `Total: ${total} (VAT included)`,
      DELIVERIES[delivery].en,
      noted(note).en,
    ],
  };
}

export function orderMovedMail(
  { number, centre, paymentStatus },
  { to, reason, by },
) {
  const isVoid = VOID_ORDER_STATUSES.includes(to);
  const remark = isVoid ? quoted(reason) : noted(reason);
  const refundDue = isVoid && paymentStatus === 'paid';
  const place = to === 'ready' && `${centre.address}, ${centre.city}`;
  return {
    tr: [
      `${number} ${MOVES[to].tr}`,
      `${by}: ${number} numaralı sipariş ${MOVES[to].tr}.`,
      remark.tr,
      place && `Teslim alacağınız adres: ${place}`,
      refundDue && 'Sipariş kartla ödenmişti; servisin iade yapması gerekiyor.',
    ],
    en: [
      `${number} ${MOVES[to].en}`,
      `${by}: order ${number} ${MOVES[to].en}.`,
      remark.en,
      place && `Pick it up at ${place}`,
      refundDue &&
        'The order was paid by card, so a refund is due from the centre.',
    ],
  };
}
