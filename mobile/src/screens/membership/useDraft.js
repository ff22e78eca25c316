import { useState } from 'react';
import { useStoredState } from '../../hooks';
import { firstOpenStep, STEPS } from './steps';

const BLANK = {
  name: '',
  taxId: '',
  taxOffice: '',
  type: '',
  contactName: '',
  phone: '',
  email: '',
  address: { line: '', district: '', city: '', postcode: '' },
};

/** A new application as typed, which survives a restart, and the step on show. */
export function useDraft() {
  const [values, save] = useStoredState('applicationDraft', BLANK);
  const [step, goTo] = useState(() => firstOpenStep(values));
  const position = STEPS.indexOf(step);
  return {
    values,
    save,
    isBlank: JSON.stringify(values) === JSON.stringify(BLANK),
    step,
    position,
    goTo,
    goBack: () => goTo(STEPS[position - 1]),
    // Finished steps are passed over, so a correction leads straight back to the review.
    goOn: () => goTo(firstOpenStep(values)),
    discard() {
      save(null);
      goTo(STEPS[0]);
    },
  };
}
