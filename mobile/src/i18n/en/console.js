export const centreConsole = {
  orders: {
    search: 'Order number or buyer',
    noneYet: 'Orders from the buyers you approve appear here by themselves.',
    noMatch: {
      title: 'No order found',
      message:
        'Try the last digits of the number, or part of the buyer’s name.',
    },
  },
  links: {
    approve: {
      label: 'Approve',
      title: 'Approve this business?',
      message: 'It can then see your prices and stock, and send you orders.',
      done: 'Application approved.',
    },
    reject: {
      label: 'Reject',
      title: 'Reject this application?',
      message: 'The business is told your reason, and may apply again.',
      done: 'Application rejected.',
    },
    revoke: {
      label: 'Revoke approval',
      title: 'Revoke this approval?',
      message:
        'The business can no longer search or order here, and is told your reason. Its open orders stay open.',
      done: 'Approval revoked.',
    },
    empty: {
      pending: 'No application is waiting',
      approved: 'No approved buyers yet',
      rejected: 'No rejected applications',
      revoked: 'No revoked approvals',
      message:
        'Businesses apply to you here, and can search and order once you approve them.',
      action: 'Show approved buyers',
    },
  },
  settings: {
    saved: 'Setting saved.',
    shipping: {
      title: 'Offer shipping',
      subtitle: 'Pickup from your warehouse is always offered.',
    },
    payment: {
      title: 'Payment mode',
      none: 'Buyers settle with you directly.',
      optional: 'Buyers choose whether to pay now.',
      required: 'You accept an order once it is paid.',
      noPage:
        'To take cards, ask the distributor to connect your payment page.',
    },
    stock: {
      updated: 'Stock updated {{ago}}',
      never: 'No stock loaded yet',
      how: 'Buyers find no parts until your system sends its stock file.',
    },
  },
};
