export const linksApi = client => ({
  apply: centreId => client.post('/links', { centreId }),
  list: query => client.get('/centre/links', query),
  decide: (id, decision) =>
    client.post(`/centre/links/${id}/decision`, decision),
});
