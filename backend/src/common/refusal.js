import { fieldErrors, REFUSALS } from '@otobanko/shared';

/** An expected "no": a stable code, and the data that the caller needs to go on. */
export class Refusal extends Error {
  constructor(code, data = {}) {
    const [status, detail] = REFUSALS[code];
    super(detail);
    this.status = status;
    this.code = code;
    this.data = data;
  }
}

export const invalidInput = issues =>
  new Refusal('invalid', { errors: fieldErrors(issues) });

export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}
