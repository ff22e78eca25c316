export const search = {
  title: 'Find a part',
  offline: 'search needs a connection',
  centre: 'Centre',
  brand: 'Brand',
  allBrands: 'All brands',
  partNumber: 'Part number',
  submit: 'Search',
  recent: 'Recent searches',
  unitPrice: 'Unit price ({{currency}})',
  stock: 'Stock',
  updated: 'updated {{ago}}',
  add: 'Add to cart',
  added: '{{total}} × {{partNumber}} in your cart',
  viewCart: 'View cart',
  start: {
    title: 'Enter a part number',
    message:
      'Type or paste the whole number, with or without spaces, dots and hyphens.',
  },
  none: {
    title: 'No result at this centre.',
    message:
      'It lists no {{part}} for {{brands}}. Check the number, or try another centre.',
    action: 'Search all brands',
  },
  noCentre: {
    title: 'No centre has approved you yet',
    apply:
      'You can search and order as soon as one service centre approves your business.',
    askMainUser: 'Ask your main user to apply to a service centre.',
    action: 'Open the centre directory',
  },
};
