export const centres = {
  eyebrow: 'Centre directory',
  title: 'Choose who to buy from',
  search: 'Centre, city or brand',
  apply: 'Apply',
  applyAgain: 'Apply again',
  applied: 'Application sent. We e-mail you the centre’s answer.',
  searchHere: 'Search here',
  firstStep: {
    eyebrow: 'Membership approved',
    title: 'Now apply to a centre',
    message: 'You can search and order as soon as one of them approves you.',
  },
  empty: {
    title: 'No centre found',
    noMatch: 'Try another name, city or brand.',
    noneYet: 'Centres appear here as the distributor adds them.',
  },
};
