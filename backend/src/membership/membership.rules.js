import { changesBetween } from '../businesses/changes.js';

const VERDICTS = ['approved', 'rejected'];
const APPLICANT_EDITS = ['edited', 'resubmitted'];

/** The columns that go with a status. A reason lasts only as long as its status. */
export const statusChange = (status, { reason, fields = [] } = {}) => ({
  status,
  rejectReason: status === 'rejected' ? reason : null,
  rejectFields: status === 'rejected' ? fields : [],
  suspendReason: status === 'suspended' ? reason : null,
  resubmitted: false,
  ...(status === 'pending' && { submittedAt: new Date() }),
});

/** Named field by field, so that reviewers' names never reach an applicant. */
export const ownersHistory = history =>
  history.map(({ id, kind, at, reason, fields }) => ({
    id,
    kind,
    at,
    reason,
    fields,
  }));

/** The net effect of the applicant's edits since a reviewer last decided. */
export function changesSinceVerdict(history) {
  const before = {};
  const after = {};
  const edits = history
    .slice(history.findLastIndex(entry => VERDICTS.includes(entry.kind)) + 1)
    .filter(entry => APPLICANT_EDITS.includes(entry.kind));
  for (const { field, from, to } of edits.flatMap(entry => entry.changes)) {
    before[field] ??= from;
    after[field] = to;
  }
  return changesBetween(before, after);
}
