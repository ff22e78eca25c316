export const authApi = client => ({
  sendCode: body => client.open('POST', '/auth/code', { body }),
  login: body => client.open('POST', '/auth/login', { body }),
  logout: body => client.open('POST', '/auth/logout', { body }),
  profile: () => client.get('/me'),
  deleteAccount: () => client.delete('/me'),
});
