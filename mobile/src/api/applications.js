export const applicationsApi = client => ({
  create: body => client.open('POST', '/applications', { body }),
  get: () => client.get('/applications/mine'),
  update: form => client.put('/applications/mine', form),
});
