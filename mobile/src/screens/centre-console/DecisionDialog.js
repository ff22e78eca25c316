import { LINK_MOVES } from '@otobanko/shared';
import { useTranslation } from 'react-i18next';
import { Dialog, ReasonDialog } from '../../components';
import { useLinkDecision } from './useLinks';

/** Approving asks too: the next applicant slides under a finger that taps twice. */
export function DecisionDialog({ link, action, onClose }) {
  const { t } = useTranslation();
  const decide = useLinkDecision(link, action, onClose);
  const { needsReason } = LINK_MOVES[action];
  const Question = needsReason ? ReasonDialog : Dialog;
  return (
    <Question
      title={t(`console.links.${action}.title`)}
      subject={link.business.name}
      message={t(`console.links.${action}.message`)}
      confirmLabel={t(`console.links.${action}.label`)}
      destructive={needsReason}
      loading={decide.isPending}
      onConfirm={decide.run}
      onClose={onClose}
    />
  );
}
