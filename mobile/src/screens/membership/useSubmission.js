import { newApplicationForm } from '@otobanko/shared';
import { useState } from 'react';
import { useCommand, useServices } from '../../hooks';

/**
 * Sends a finished draft. While there is a `challenge`, its code is awaited. A
 * `conflict` names the field whose value already has an account.
 */
export function useSubmission(draft) {
  const { api, session } = useServices();
  const [hasReadNotice, setReadNotice] = useState(false);
  const [challenge, setChallenge] = useState(null);
  const [conflict, setConflict] = useState(null);
  // A refused form leaves its code good, so the corrected one needs no new mail.
  const [proof, setProof] = useState(null);

  const application = () => newApplicationForm.parse(draft.values);

  const conflictIn = field => (refusal, answer) => {
    const { email, [field]: value } = application();
    setProof({ email, answer });
    setChallenge(null);
    setConflict({ code: refusal.code, field, value, email });
  };

  const sendCode = useCommand({
    send: email => api.auth.sendCode({ email, purpose: 'apply' }),
    onSuccess: ({ challengeId }, email) => setChallenge({ challengeId, email }),
  });
  const command = {
    send: answer => api.applications.create({ ...application(), ...answer }),
    onSuccess(reply) {
      draft.discard();
      session.start(reply);
    },
    refusals: {
      duplicate_tax_id: conflictIn('taxId'),
      email_taken: conflictIn('email'),
    },
  };
  const sendAgain = useCommand({
    ...command,
    refusals: {
      ...command.refusals,
      wrong_code: () => sendCode.run(proof.email),
    },
  });

  return {
    hasReadNotice,
    setReadNotice,
    challenge,
    conflict,
    command,
    isPending: sendCode.isPending || sendAgain.isPending,
    start() {
      const { email } = application();
      if (proof?.email === email) sendAgain.run(proof.answer);
      else sendCode.run(email);
    },
    returnToForm() {
      setChallenge(null);
      setConflict(null);
    },
  };
}
