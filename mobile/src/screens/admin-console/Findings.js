import { useTranslation } from 'react-i18next';
import { Card, FactRow, Notice } from '../../components';
import { formatField } from '../../utils/applications';
import { dotted } from '../../utils/text';
import { standingOf } from './records';

/** What deserves a closer look. `onOpen` gets the id of a business that a flag points to. */
export function Findings({ business, onOpen }) {
  const { t } = useTranslation();
  const { status, flags, related, changes, notes } = business;
  const isPending = standingOf(business) === 'pending';
  const reason = business.rejectReason ?? business.suspendReason;
  return (
    <>
      {business.closedAt && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t('admin.review.closed')}
        />
      )}
      {reason && (
        <Notice
          tone="bad"
          title={t(`labels.history.${status}`)}
          message={reason}
        />
      )}
      {isPending && flags.length === 0 && (
        <Notice tone="good" title={t('admin.review.noFlags')} />
      )}
      {flags.map(flag => (
        <Flag
          key={flag}
          flag={flag}
          others={related.filter(other => other.flag === flag)}
          onOpen={onOpen}
        />
      ))}
      {isPending && notes.length > 0 && (
        <Notice
          tone="sent"
          icon="lock-outline"
          title={t('admin.note.latest')}
          message={notes.at(-1).text}
        />
      )}
      {isPending && (business.resubmitted || changes.length > 0) && (
        <Changes business={business} />
      )}
    </>
  );
}

function Flag({ flag, others, onOpen }) {
  const { t } = useTranslation();
  if (others.length === 0) {
    return (
      <Notice
        icon="flag-outline"
        title={t(`labels.flag.${flag}`)}
        message={t(`admin.flags.${flag}`)}
      />
    );
  }
  return others.map(other => (
    <Notice
      key={other.id}
      icon="flag-outline"
      title={t(`admin.flags.${flag}`)}
      message={dotted(other.name, t(`labels.status.${standingOf(other)}`))}
      onPress={() => onOpen(other.id)}
    />
  ));
}

function Changes({ business: { changes, history } }) {
  const { t } = useTranslation();
  const rejection = history.findLast(entry => entry.kind === 'rejected');
  const uncorrected = (rejection?.fields ?? []).filter(
    name => !changes.some(change => change.field === name),
  );
  return (
    <Card
      title={
        rejection
          ? t('admin.changes.sinceRejection')
          : t('admin.changes.sinceApplying')
      }
    >
      {changes.map(({ field, from, to }) => (
        <FactRow
          key={field}
          label={t(`fields.${field}`)}
          was={formatField(t, field, from)}
          value={formatField(t, field, to)}
        />
      ))}
      {(changes.length === 0 || uncorrected.length > 0) && (
        <Notice
          title={
            changes.length === 0
              ? t('admin.changes.none')
              : t('admin.changes.uncorrected')
          }
          message={dotted(...uncorrected.map(name => t(`fields.${name}`)))}
        />
      )}
    </Card>
  );
}
