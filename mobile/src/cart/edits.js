// The cart on screen is the server's last cart with this phone's unconfirmed edits on top.
// An edit is `{id, quantity}`: absolute, so that applying it twice changes nothing, and 0
// removes. One that came from Search also has `added: {line, part, centre, pieces}`.
import { LIMITS } from '@otobanko/shared';
import { newUuid } from '../utils/uuid';

const byId = id => one => one.id === id;

const samePart =
  ({ centreId, partNumber, brand }) =>
  item =>
    item.centreId === centreId &&
    item.partNumber === partNumber &&
    item.brand === brand;

export function applyEdits(saved, edits) {
  const items = new Map(saved.items.map(item => [item.id, item]));
  const parts = { ...saved.parts };
  const centres = [...saved.centres];

  for (const { id, quantity, added } of edits) {
    if (quantity === 0) items.delete(id);
    else if (added || items.has(id))
      items.set(id, { ...items.get(id), ...added?.line, id, quantity });

    if (added) parts[id] = added.part;
    if (added && !centres.some(byId(added.centre.id)))
      centres.push({ ...added.centre, orderable: true });
  }
  return { items: [...items.values()], parts, centres };
}

export const hasRoomFor = (items, part) =>
  items.some(samePart(part)) ||
  items.filter(item => item.centreId === part.centreId).length <
    LIMITS.cartLinesPerCentre;

/** The edit that puts `added.pieces` more of a part in the cart, on its own line if it has one. */
export function addition(items, added) {
  const existing = items.find(samePart(added.line));
  return {
    id: existing?.id ?? newUuid(),
    quantity: Math.min(
      (existing?.quantity ?? 0) + added.pieces,
      LIMITS.quantity,
    ),
    added,
  };
}

/** A line keeps one edit, which remembers all that was added to it. */
export function withEdit(edits, edit) {
  const earlier = edits.find(byId(edit.id))?.added;
  const added = edit.added
    ? { ...edit.added, pieces: edit.added.pieces + (earlier?.pieces ?? 0) }
    : earlier;
  return [...edits.filter(other => other.id !== edit.id), { ...edit, added }];
}

/**
 * Carries edits over from the cart `before` to the cart `after`. Another phone may have
 * ordered a line that pieces were added to, or added the same part itself. Pieces that
 * were already `sent` may be in such an order, so they never move to another line.
 */
export function rebase(edits, { before, after, sent }) {
  const untouched = after.items.filter(item => !edits.some(byId(item.id)));
  return edits.flatMap(edit => {
    const { id, quantity, added } = edit;
    if (!added || quantity === 0 || after.items.some(byId(id))) return edit;

    const earlier = sent.find(byId(id));
    const move = pieces =>
      pieces > 0 ? addition(untouched, { ...added, pieces }) : [];
    if (before.items.some(byId(id)))
      return move(added.pieces - (earlier?.added?.pieces ?? 0));
    const hasTwin = untouched.some(samePart(added.line));
    return hasTwin ? move(quantity - (earlier?.quantity ?? 0)) : edit;
  });
}
