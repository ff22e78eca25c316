export const payment = {
  title: 'Payment',
  unknown: {
    title: 'The result is not confirmed yet',
    message:
      'Do not pay again yet. Your order shows the result once the connection is back.',
  },
  pageFailed: {
    title: 'The payment page did not load',
    message: 'Your order is safe, and it shows whether a payment arrived.',
    action: 'Back to the order',
  },
};
