import { useState } from 'react';
import { useStoredState } from '../../hooks';
import { firstChoices } from './choices';

/** The form's values. The note outlives a trip back to the cart, until its lines are ordered. */
export function useChoices({ centre, lines }, unconfirmed) {
  const [draft, setDraft] = useStoredState(`note/${centre.id}`, {
    lineIds: [],
  });
  const [choices, setChoices] = useState(() => {
    const isCurrent = lines.some(line => draft.lineIds.includes(line.id));
    return firstChoices(
      centre,
      unconfirmed?.request ?? (isCurrent ? draft : undefined),
    );
  });

  function choose(change) {
    setChoices(current => ({ ...current, ...change }));
    if ('note' in change)
      setDraft({ note: change.note, lineIds: lines.map(line => line.id) });
  }

  return [choices, choose];
}
