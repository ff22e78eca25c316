export const membership = {
  apply: {
    title: 'Apply for membership',
    step: 'Step {{number}} of {{of}}',
    next: 'Continue',
    change: 'Change',
    send: 'Send application',
    confirmEmail: 'Confirm your e-mail',
    confirmAndSend: 'Confirm and send',
  },
  steps: {
    business: {
      title: 'Your business',
      message: 'Free to join, for trade businesses only.',
    },
    contact: {
      title: 'Contact person',
      message:
        'This person becomes the main user, and signs in with this e-mail.',
    },
    address: {
      title: 'Business address',
      message: 'Invoices go here, unless an order names another address.',
    },
    review: {
      title: 'Check and send',
      message: 'We then confirm your e-mail with a code.',
    },
  },
  form: {
    taxIdExample: '10 digits, or 11 for a sole trader',
    checkDigit: {
      title: 'This tax ID may be mistyped',
      message:
        'Compare it with your tax certificate. If it is right, carry on.',
    },
    toCorrect: 'Correct this',
    changed: 'Changed',
  },
  draft: {
    saved: 'Draft saved on this phone',
    offline: 'fill it in now, send it later',
    discard: 'Discard',
    discardTitle: 'Discard this draft?',
    discardMessage: 'What you typed is removed from this phone.',
  },
  privacy: {
    tick: 'I have read the privacy notice',
    read: 'Read',
    readInFull: 'Read the privacy notice',
    missed: 'Tick this box to send your application.',
  },
  conflict: {
    taxId: {
      message:
        'Tax ID {{value}} is already registered. Sign in if the account is yours, or ask its main user to invite you.',
      correct: 'Correct the tax ID',
    },
    email: {
      message: 'Sign in with {{value}}, or apply with another address.',
      correct: 'Use another e-mail',
    },
    notYours: 'Ask the distributor for help',
  },
  status: {
    eyebrow: 'Membership',
    next: 'What happens next',
    history: 'History',
    application: 'Your application',
    pending: {
      eyebrow: 'Application pending',
      title: 'The distributor has your application',
      message: 'The decision appears here, and we e-mail it to {{email}}.',
      action: 'Edit application',
    },
    rejected: {
      eyebrow: 'Application rejected',
      title: 'You can correct it and send it again',
      correct_one: 'Correct one detail and send it again',
      correct_other: 'Correct {{count}} details and send it again',
      action: 'Correct and resubmit',
    },
    approved: {
      eyebrow: 'Application approved',
      title: 'Welcome to Otobanko',
      message: 'Your business is a member. Now choose who to buy from.',
      action: 'Choose service centres',
    },
  },
  stages: {
    review: {
      title: 'The distributor reviews it',
      subtitle: 'They may call to check a detail',
    },
    centres: {
      title: 'You apply to service centres',
      subtitle: 'As many as you like, one tap each',
    },
    order: {
      title: 'You search and order',
      subtitle: 'As soon as one centre approves you',
    },
  },
  edit: {
    title: 'Edit application',
    save: 'Save changes',
    done: 'Your application is up to date.',
  },
  correct: {
    title: 'Correct application',
    save: 'Resubmit',
    done: 'Your application was sent again.',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'Your application stays as it was.',
    stay: 'Keep editing',
    confirm: 'Leave',
  },
  withdraw: {
    label: 'Withdraw application',
    title: 'Withdraw your application?',
    message:
      'Your account and personal details are erased. This cannot be undone, but you can apply afresh at any time.',
  },
};
