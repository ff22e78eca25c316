export const orders = {
  order: 'Order',
  savedAt: 'last updated: {{time}}',
  needsConnection: 'You can act on this order once you are back online.',
  placedBy: 'Placed by {{name}}',
  deletedUser: 'a deleted user',
  buyerCollects: 'The buyer collects it from your warehouse.',
  invoiceAddress: 'Invoice address',
  note: 'Note',
  lines: 'Lines',
  onlyInStock: 'Only {{stock}} in stock',
  history: 'Status history',
  noEvents: {
    business: 'Waiting for the centre’s answer.',
    centre: 'The buyer is waiting for your answer.',
  },
  event: { ready: 'Ready for pickup' },
  empty: {
    title: 'No orders yet',
    message: 'Orders appear here as soon as you send them to a centre.',
    action: 'Find a part',
  },
  noneInStatus: {
    title: 'No orders here',
    message: 'No order is in this status right now.',
    action: 'Show all orders',
  },
  retryPayment: 'Retry payment',
  paidDirectly: {
    title: 'Have you already paid the centre?',
    message:
      'This order was sent without payment, and cash or a bank transfer does not show here. Paying by card charges {{amount}}.',
    yes: 'Already paid',
    no: 'Pay by card',
  },
  notice: {
    refundDue: 'Refund due from the centre',
    suspended: 'From a suspended business',
    paymentPending: 'The payment is being confirmed',
    awaitsPayment: 'Must be paid before it is accepted',
    overStock_one: '{{count}} line asks for more than your stock',
    overStock_other: '{{count}} lines ask for more than your stock',
  },
  advice: {
    business: {
      refundDue:
        'The centre returns the money to your card. Call them if it does not arrive.',
      paymentPending: 'Do not pay again. This page updates by itself.',
      awaitsPayment: 'This centre takes orders only with card payment.',
      willRefund: 'You paid {{amount}}. The centre will owe you a refund.',
    },
    centre: {
      refundDue:
        'Return the money through your own card terminal, unless you already have.',
      suspended: 'It cannot sign in, but you can still finish this order.',
      paymentPending: 'Your card terminal has not reported it yet.',
      awaitsPayment: 'You can accept it as soon as the buyer pays by card.',
      overStock: 'You can still accept the order if you can supply it.',
      willRefund: 'The buyer paid {{amount}}. You will owe them a refund.',
    },
  },
  keep: 'Keep order',
  notYet: 'Not yet',
  move: {
    accepted: {
      label: 'Accept',
      title: 'Accept this order?',
      message:
        'This cannot be undone: an accepted order can no longer be rejected or cancelled.',
      field: 'Message to the buyer (optional)',
      done: '{{number}} accepted.',
    },
    rejected: {
      label: 'Reject',
      title: 'Reject this order?',
      message: 'The buyer is told your reason. This cannot be undone.',
      field: 'Reason',
      done: '{{number}} rejected.',
    },
    ready: {
      label: 'Mark ready',
      title: 'Ready for pickup?',
      message: 'The buyer is told to come and collect it.',
      field: 'Message to the buyer (optional)',
      done: '{{number}} is ready for pickup.',
    },
    shipped: {
      label: 'Mark shipped',
      title: 'Has it been shipped?',
      message: 'The buyer is told that it is on its way.',
      field: 'Carrier and tracking number (optional)',
      done: '{{number}} shipped.',
    },
    completed: {
      label: 'Complete',
      title: 'Complete this order?',
      message: 'Do this once the buyer has the parts. It closes the order.',
      field: 'Message to the buyer (optional)',
      done: '{{number}} completed.',
    },
    cancelled: {
      label: 'Cancel order',
      title: 'Cancel this order?',
      message: 'The other side is told by e-mail. This cannot be undone.',
      field: 'Reason (optional)',
      done: '{{number}} cancelled.',
    },
  },
  usualRejections: {
    outOfStock: {
      label: 'Out of stock',
      value: 'We do not have these parts in stock.',
    },
    discontinued: {
      label: 'Discontinued',
      value: 'This part is no longer made.',
    },
    superseded: {
      label: 'New part number',
      value: 'This part has a new number. Call us for it.',
    },
  },
};
