import { MEMBERSHIP_MOVES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { History } from './History';

/** Stands over the task's own dialog, so that what was typed there is kept. */
export function MeanwhileDialog({ review, onMoveOn }) {
  const { t } = useTranslation();
  const { business, task, meanwhile } = review;
  const stillApplies =
    task in MEMBERSHIP_MOVES
      ? business.actions.includes(task)
      : !business.closedAt;

  function moveOn() {
    review.close();
    onMoveOn(business);
  }

  return (
    <Dialog
      title={t('admin.meanwhile.title')}
      message={t('admin.meanwhile.message')}
      cancelLabel={t('admin.meanwhile.lookAgain')}
      confirmLabel={
        stillApplies ? t('admin.meanwhile.resume') : t('admin.meanwhile.moveOn')
      }
      onConfirm={stillApplies ? review.resume : moveOn}
      hasInput
      onClose={review.close}
    >
      <History history={meanwhile} />
    </Dialog>
  );
}
