export const BUSINESS_TYPES = [
  'garage',
  'parts_shop',
  'wholesaler',
  'insurer',
  'fleet',
  'other',
];

export const BUSINESS_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'suspended',
];

/** What a reviewer can ask the applicant to correct. */
export const APPLICATION_FIELDS = [
  'name',
  'taxId',
  'taxOffice',
  'type',
  'contactName',
  'phone',
  'address',
];

export const FLAGS = [
  'check_digit',
  'placeholder_tax_id',
  'personal_tax_id',
  'shared_phone',
  'shared_address',
  'tax_id_seen_before',
];

export const HISTORY_KINDS = [
  'submitted',
  'edited',
  'resubmitted',
  'approved',
  'rejected',
  'reopened',
  'suspended',
  'reactivated',
  'released',
  'limit_changed',
  'email_replaced',
  'closed',
];

/** An administrator's decisions. Releasing closes the record in its status. */
export const MEMBERSHIP_MOVES = {
  approve: { from: ['pending'], to: 'approved', recordedAs: 'approved' },
  reject: {
    from: ['pending'],
    to: 'rejected',
    recordedAs: 'rejected',
    needsReason: true,
  },
  reopen: { from: ['rejected'], to: 'pending', recordedAs: 'reopened' },
  suspend: {
    from: ['approved'],
    to: 'suspended',
    recordedAs: 'suspended',
    needsReason: true,
  },
  reactivate: {
    from: ['suspended'],
    to: 'approved',
    recordedAs: 'reactivated',
  },
  release: {
    from: ['rejected', 'suspended'],
    closes: true,
    recordedAs: 'released',
  },
};

export const membershipActions = ({ status, closedAt }) =>
  Object.keys(MEMBERSHIP_MOVES).filter(
    action => !closedAt && MEMBERSHIP_MOVES[action].from.includes(status),
  );
