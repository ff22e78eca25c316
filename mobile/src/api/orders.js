export const ordersApi = client => ({
  create: (order, key) =>
    client.post('/orders', order, { 'Idempotency-Key': key }),
  list: query => client.get('/orders', query),
  counts: () => client.get('/centre/order-counts'),
  get: id => client.get(`/orders/${id}`),
  move: (id, move) => client.post(`/orders/${id}/status`, move),
  cancel: (id, reason) => client.post(`/orders/${id}/cancel`, { reason }),
});
