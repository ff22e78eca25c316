const BUSINESSES = '/admin/businesses';

export const adminApi = client => ({
  list: query => client.get(BUSINESSES, query),
  counts: () => client.get('/admin/counts'),
  get: id => client.get(`${BUSINESSES}/${id}`),
  decide: (id, decision) =>
    client.post(`${BUSINESSES}/${id}/decision`, decision),
  setLimit: (id, change) => client.patch(`${BUSINESSES}/${id}`, change),
  replaceEmail: (id, change) => client.put(`${BUSINESSES}/${id}/email`, change),
  addNote: (id, note) => client.post(`${BUSINESSES}/${id}/notes`, note),
});
