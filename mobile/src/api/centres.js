export const centresApi = client => ({
  list: query => client.get('/centres', query),
  settings: () => client.get('/centre/settings'),
  updateSettings: change => client.patch('/centre/settings', change),
});
