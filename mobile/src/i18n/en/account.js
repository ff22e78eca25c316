export const account = {
  offline: 'changes need a connection',
  addresses: {
    title: 'Addresses',
    subtitle: 'For shipping and invoices',
    business: 'Business address',
    edit: 'Edit {{label}}',
    remove: {
      named: 'Delete {{label}}',
      label: 'Delete address',
      title: 'Delete this address?',
      message: 'Orders that were already sent keep it.',
      done: 'Address deleted.',
    },
  },
  subUsers: {
    title: 'Sub-users',
    subtitle: 'Colleagues who order for you',
    seats: {
      used: '{{used}} of {{limit}} used',
      full: 'The distributor sets the limit. Write to them to raise it.',
    },
    empty: {
      title: 'No sub-users yet',
      message:
        'A sub-user searches and orders at your centres with their own sign-in.',
    },
    invite: {
      title: 'Invite a sub-user',
      responsibility:
        'As the main user, you are fully responsible for your sub-users’ actions.',
      name: 'Name',
      emailHint: 'They sign in with this address.',
      send: 'Send invite',
      done: 'Invite sent to {{email}}.',
    },
    deactivate: {
      label: 'Deactivate',
      title: 'Deactivate this sub-user?',
      message:
        'They are signed out at once and no longer count towards the limit. Their orders stay.',
      done: '{{name}} is deactivated.',
    },
    reactivate: {
      label: 'Reactivate',
      done: '{{name}} can sign in again.',
    },
  },
};
