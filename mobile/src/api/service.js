export const serviceApi = client => ({
  health: () => client.open('GET', '/health'),
  about: () => client.open('GET', '/about'),
});
