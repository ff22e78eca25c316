export const cart = {
  centres_one: '{{count}} centre',
  centres_other: '{{count}} centres',
  offline: 'the cart is read-only',
  checkout: 'Checkout',
  each: '{{price}} each',
  quantity: 'Quantity',
  more: 'One more',
  fewer: 'One fewer',
  remove: 'Remove {{partNumber}}',
  removed: '{{partNumber}} removed.',
  refused: 'Your change to the cart was not saved. {{reason}}',
  unsaved:
    'Something went wrong on our side. Your change is kept on this phone.',
  undo: 'Undo',
  overStock: 'Only {{stock}} in stock. The centre decides.',
  noStock: 'None in stock. You can still order, and the centre decides.',
  unlisted: 'The centre no longer lists this part.',
  notOrderable:
    'You cannot order from this centre now. These lines stay until you remove them.',
  empty: {
    title: 'Your cart is empty',
    message: 'Parts that you add wait here, grouped by centre.',
  },
};
