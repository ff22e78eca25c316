export const payment = {
  title: 'Payment',
  unknown: {
    title: 'The result is not confirmed yet',
    message:
      'Do not pay again: the centre reports your payment to us by itself.',
    action: 'Check again',
  },
  pageFailed: {
    title: 'The payment page did not load',
    message: 'Your order is safe, and it shows whether a payment arrived.',
    action: 'Back to the order',
  },
};
