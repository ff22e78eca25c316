const family = name => ({
  all: [name],
  lists: [name, 'list'],
  list: (filters = {}) => [name, 'list', filters],
  detail: id => [name, 'detail', id],
  counts: [name, 'counts'],
});

export const queryKeys = {
  about: ['about'],
  addresses: ['addresses'],
  application: ['application'],
  businesses: family('businesses'),
  cart: ['cart'],
  centres: family('centres'),
  centreSettings: ['centreSettings'],
  links: family('links'),
  orders: family('orders'),
  profile: ['profile'],
  search: query => ['search', query],
  subUsers: ['subUsers'],
};
