export const cartApi = client => ({
  get: () => client.get('/cart'),
  save: cart => client.put('/cart', cart),
});
