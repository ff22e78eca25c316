export const paymentsApi = client => ({
  start: orderId => client.post(`/orders/${orderId}/payments`),
  close: (orderId, reference, result) =>
    client.post(`/orders/${orderId}/payments/${reference}/close`, { result }),
});
