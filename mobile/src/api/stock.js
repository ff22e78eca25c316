export const stockApi = client => ({
  search: query => client.get('/search', query),
});
