export const LINK_STATUSES = ['pending', 'approved', 'rejected', 'revoked'];

/** A centre's decisions on a buyer. */
export const LINK_MOVES = {
  approve: { from: 'pending', to: 'approved' },
  reject: { from: 'pending', to: 'rejected', needsReason: true },
  revoke: { from: 'approved', to: 'revoked', needsReason: true },
};

export const canApplyToCentre = link =>
  !link || link.status === 'rejected' || link.status === 'revoked';
