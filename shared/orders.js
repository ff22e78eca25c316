export const OPEN_ORDER_STATUSES = [
  'submitted',
  'accepted',
  'ready',
  'shipped',
];
export const VOID_ORDER_STATUSES = ['rejected', 'cancelled'];
export const ORDER_STATUSES = [
  ...OPEN_ORDER_STATUSES,
  'completed',
  ...VOID_ORDER_STATUSES,
];

export const DELIVERIES = ['pickup', 'shipping'];

export const PAYMENT_STATUSES = [
  'not_required',
  'unpaid',
  'pending',
  'paid',
  'failed',
];

/** The choices that a buyer has under each of a centre's payment modes. */
export const PAYMENT_CHOICES = {
  none: ['later'],
  optional: ['pay_now', 'later'],
  required: ['pay_now'],
};

export const PAYMENT_MODES = Object.keys(PAYMENT_CHOICES);

const ORDER_MOVES = [
  { from: 'submitted', to: 'accepted', by: ['centre'] },
  { from: 'submitted', to: 'rejected', by: ['centre'] },
  { from: 'submitted', to: 'cancelled', by: ['centre', 'business'] },
  { from: 'accepted', to: 'ready', by: ['centre'], delivery: 'pickup' },
  { from: 'accepted', to: 'shipped', by: ['centre'], delivery: 'shipping' },
  { from: 'ready', to: 'completed', by: ['centre'] },
  { from: 'shipped', to: 'completed', by: ['centre'] },
];

/** Where `side` ("centre" or "business") may take the order next. */
export const nextStatuses = ({ status, delivery }, side) =>
  ORDER_MOVES.filter(
    move =>
      move.from === status &&
      move.by.includes(side) &&
      (move.delivery ?? delivery) === delivery,
  ).map(move => move.to);

export const deliveriesOf = centre =>
  centre.offersShipping ? DELIVERIES : ['pickup'];
