export const checkout = {
  title: 'Checkout',
  pieces_one: '{{count}} piece',
  pieces_other: '{{count}} pieces',
  delivery: 'Delivery',
  shipTo: 'Ship to',
  invoiceTo: 'Invoice to',
  sameAddress: 'Same as business address',
  paymentHint: {
    pay_now: 'On the centre’s own card page',
    later: 'You settle with the centre directly',
  },
  noteExample: 'Plate, job number, pickup time…',
  submit: 'Submit',
  sent: '{{number}} is with the centre.',
  sentUnpaid: '{{number}} is with the centre, and not paid yet.',
  refused: 'Nothing was ordered. {{reason}}',
  viewOrder: 'View order',
  overStock_one:
    '{{count}} line asks for more than the stock. The centre decides.',
  overStock_other:
    '{{count}} lines ask for more than the stock. The centre decides.',
  unlisted: 'The centre no longer lists {{parts}}.',
  removeUnlisted: 'Remove from cart',
  optionWithdrawn: 'The centre no longer offers what you chose. Choose again.',
  addressGone: 'That address was deleted. Choose another.',
  blocked: {
    offline: 'You can submit once you are back online.',
    link: 'You cannot order from this centre now.',
    parts: 'Remove the parts that the centre no longer lists.',
    delivery: 'Choose a delivery.',
    shippingAddress: 'Choose where to ship to.',
    invoiceAddress: 'Choose the invoice address.',
    payment: 'Choose how to pay.',
    note: 'Correct the note.',
  },
  prices: {
    title: 'Prices have changed',
    message: 'Nothing is ordered until you confirm the new unit prices.',
    confirm: 'Confirm and submit',
  },
  unconfirmed: {
    title: 'Your order is not confirmed',
    message:
      'The order for {{amount}} may not have reached {{centre}}. Submit again to be sure: it is never ordered twice.',
    safe: 'Submit again: it is never ordered twice.',
    action: 'Submit again',
    dismiss: 'Hide this notice',
    seeCart: 'Your order is not confirmed. Submit it again from the cart.',
  },
  earlier: {
    title: 'Your earlier order went through',
    message:
      'Nothing new was ordered. Lines that were not in it are still in your cart.',
  },
  gone: {
    title: 'These parts have left your cart',
    message: 'They were ordered, or removed on another phone.',
    action: 'See your orders',
  },
};
