export const subUsersApi = client => ({
  list: query => client.get('/subusers', query),
  invite: person => client.post('/subusers', person),
  setActive: (id, active) => client.patch(`/subusers/${id}`, { active }),
});
