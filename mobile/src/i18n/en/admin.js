export const admin = {
  type: 'Type',
  reasonHint: 'The main user gets this by e-mail.',
  queue: {
    eyebrow: 'Membership review',
    title_one: '{{count}} waiting',
    title_other: '{{count}} waiting',
  },
  members: {
    eyebrow: 'Member businesses',
    title_one: '{{count}} member',
    title_other: '{{count}} members',
  },
  list: {
    search: 'Name, tax ID, e-mail or phone',
    everyType: 'All types',
    noMatch: {
      title: 'No business matches',
      message: 'Try just a part of the name, tax ID, e-mail or phone number.',
      widen: 'Look in all records',
    },
  },
  views: {
    pending: {
      label: 'Pending',
      none: 'Nobody is waiting',
      holds: 'New applications appear here by themselves.',
    },
    flagged: {
      label: 'Flagged',
      none: 'Nothing is flagged',
      holds: 'Applications that need a closer look appear here.',
    },
    resubmitted: {
      label: 'Resubmitted',
      none: 'Nothing was resubmitted',
      holds: 'Applications corrected after a rejection appear here.',
    },
    rejected: {
      label: 'Rejected',
      none: 'No rejected applications',
      holds: 'They stay here until corrected, reopened or released.',
    },
    approved: {
      label: 'Approved',
      none: 'No members yet',
      holds: 'Businesses appear here once you approve them in the queue.',
    },
    suspended: {
      label: 'Suspended',
      none: 'Nobody is suspended',
      holds: 'Suspended members stay here until you reactivate them.',
    },
    all: {
      label: 'All',
      none: 'No businesses yet',
      holds: 'Every applicant and member appears here.',
    },
  },
  review: {
    title: 'Review',
    waiting: 'Waiting',
    applied: 'Applied',
    noFlags: 'No flags on this application',
    closed: 'This record is closed for good, and its tax ID is free.',
    contact: 'Contact',
    privacyRead: 'Privacy notice read',
  },
  flags: {
    check_digit:
      'The tax ID fails its checksum, so a digit is probably mistyped.',
    placeholder_tax_id:
      'The number looks made up. Ask for the tax certificate.',
    personal_tax_id:
      'An 11-digit ID belongs to a person. Sole trader or consumer?',
    shared_phone: 'Same phone as another business',
    shared_address: 'Same address as another business',
    tax_id_seen_before: 'A closed record had this tax ID',
  },
  changes: {
    sinceRejection: 'Changed since the rejection',
    sinceApplying: 'Changed since applying',
    none: 'Sent again with no change',
    uncorrected: 'Asked for, but not changed',
  },
  member: {
    users: 'Users',
    deletedUser: 'Deleted account',
    centres: 'Service centres',
    noLinks: 'It has not applied to a centre yet.',
    openOrders: 'Open orders',
  },
  history: { title: 'History and notes' },
  note: {
    add: 'Add note',
    title: 'Private note',
    latest: 'Latest private note',
    hint: 'Only administrators see it.',
    save: 'Save note',
    saved: 'Note saved.',
  },
  tasks: {
    approve: {
      label: 'Approve',
      title: 'Approve this application?',
      message: 'It becomes a member, and can apply to service centres.',
      done: 'Approved: {{name}}',
    },
    reject: {
      label: 'Reject',
      title: 'Reject this application?',
      message: 'The applicant reads your reason, and can correct and resubmit.',
      fields: 'Fields to correct',
      done: 'Rejected: {{name}}',
    },
    reopen: {
      label: 'Reopen',
      title: 'Reopen this application?',
      message:
        'It goes back into the queue as it stands, and the applicant is told by e-mail.',
      done: 'Reopened: {{name}}',
    },
    suspend: {
      label: 'Suspend',
      title: 'Suspend this business?',
      message:
        'Its users are signed out at once, and cannot sign in. Centres can still finish its open orders.',
      users: 'Users affected',
      done: 'Suspended: {{name}}',
    },
    reactivate: {
      label: 'Reactivate',
      title: 'Reactivate this business?',
      message: 'Its users can sign in again, and order from the same centres.',
      done: 'Reactivated: {{name}}',
    },
    release: {
      label: 'Release tax ID',
      title: 'Release this tax ID?',
      message:
        'This closes the record, with its users and centre approvals. The real firm can then apply afresh, and inherits nothing. This cannot be undone.',
      done: 'The tax ID is free again.',
    },
    limit: {
      label: 'Change limit',
      title: 'Change the sub-user limit',
      message: 'A lower limit removes nobody. It only stops new invites.',
      hint: 'People who may order beside the main user.',
      usual: 'Usual limits',
      done: 'Sub-user limit saved.',
    },
    email: {
      label: 'Replace e-mail',
      title: 'Replace the main user’s e-mail',
      message:
        'The main user is signed out everywhere, and both addresses are told.',
      current: 'Current e-mail',
      field: 'New e-mail',
      hint: 'Whoever holds this address takes over the account, so be sure who is asking.',
      done: 'E-mail replaced.',
    },
  },
  rejections: {
    taxDetails: {
      label: 'Tax details differ',
      reason: 'The tax office does not match this tax ID.',
    },
    name: {
      label: 'Name differs',
      reason: 'Write the business name in full, as on your tax certificate.',
    },
    unreachable: {
      label: 'No answer',
      reason: 'We could not reach you on this phone number.',
    },
    address: {
      label: 'Address unclear',
      reason: 'The business address is incomplete or could not be confirmed.',
    },
    notTrade: {
      label: 'Not a trade business',
      reason: 'Membership is open to trade businesses only.',
    },
  },
  meanwhile: {
    title: 'This record has changed',
    message:
      'Your change was not saved, because this happened while you were looking:',
    lookAgain: 'Look again',
    resume: 'Carry on',
    moveOn: 'Move on',
  },
};
