export const addressesApi = client => ({
  list: query => client.get('/addresses', query),
  create: address => client.post('/addresses', address),
  update: (id, address) => client.put(`/addresses/${id}`, address),
  remove: id => client.delete(`/addresses/${id}`),
});
