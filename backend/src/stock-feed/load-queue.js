import { Refusal } from '../common/refusal.js';

const MAX_LOADS_PER_CENTRE = 4;
const RETRY_AFTER_SECONDS = 10;

/** Bounds what stock loads can take from an instance: its disk, and its pool of connections. */
export class LoadQueue {
  #openLoads = new Map();
  #last = Promise.resolve();

  /** Runs `work`, unless the centre already has too many files arriving or waiting. */
  async admit(centreId, work) {
    const open = this.#openLoads.get(centreId) ?? 0;
    if (open >= MAX_LOADS_PER_CENTRE)
      throw new Refusal('too_many_requests', {
        retryAfter: RETRY_AFTER_SECONDS,
      });

    this.#openLoads.set(centreId, open + 1);
    try {
      return await work();
    } finally {
      this.#openLoads.set(centreId, this.#openLoads.get(centreId) - 1);
    }
  }

  /** Runs `work` once all earlier work has ended, however it ended. */
  inTurn(work) {
    this.#last = this.#last.then(work, work);
    return this.#last;
  }
}
