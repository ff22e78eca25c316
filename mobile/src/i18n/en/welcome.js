export const welcome = {
  headline: 'Original parts, straight from authorised service centres.',
  promises: {
    search: 'Price and stock by part number',
    delivery: 'Pick up, or have it shipped',
    free: 'Free, for trade businesses only',
  },
  signIn: 'Sign in',
  how: 'We e-mail you a one-time code.',
  emailExample: 'name@business.com',
  sendCode: 'Send code',
  notMember: 'Not a member yet?',
  apply: 'Apply for membership',
  expired: 'Your session has ended. Sign in to carry on where you left off.',
};
