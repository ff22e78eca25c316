/** A closed record keeps its last status, which no longer says anything. */
export const standingOf = ({ status, closedAt }) =>
  closedAt ? 'closed' : status;

export const activeUsersOf = ({ users }) => users.filter(user => user.active);

export const seatsUsedBy = business =>
  activeUsersOf(business).filter(user => user.role === 'sub').length;
