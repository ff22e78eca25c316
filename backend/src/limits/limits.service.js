import { Dependencies, Injectable } from '@nestjs/common';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { Refusal } from '../common/refusal.js';
import { Vault } from '../common/secrets.js';
import { SETTINGS } from '../config/settings.module.js';
import { DATABASE } from '../database/database.module.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// Each rate is the setting of that name. Rates that guard mail and secrets count in
// PostgreSQL, across instances; those that only guard load count in each instance.
const RATES = {
  CODES_PER_IP_PER_HOUR: { duration: HOUR, shared: true },
  CODES_PER_ADDRESS_PER_HOUR: { duration: HOUR, shared: true },
  CODES_PER_ADDRESS_AND_IP_PER_HOUR: { duration: HOUR, shared: true },
  DUPLICATES_PER_DAY: { duration: DAY, shared: true },
  INVITES_PER_DAY: { duration: DAY, shared: true },
  SEARCHES_PER_MINUTE: { duration: MINUTE },
  ORDERS_PER_HOUR: { duration: HOUR },
};

const tooFast = ({ msBeforeNext }) =>
  new Refusal('too_many_requests', {
    retryAfter: Math.ceil(msBeforeNext / 1000) || 1,
  });

@Injectable()
@Dependencies(DATABASE, SETTINGS, Vault)
export class LimitsService {
  #limiters = {};

  constructor(db, settings, vault) {
    this.vault = vault;
    const table = {
      storeClient: db,
      storeType: 'knex',
      tableName: 'rate_counters',
      tableCreated: true,
    };
    for (const [rate, { duration, shared }] of Object.entries(RATES)) {
      const options = { keyPrefix: rate, points: settings[rate], duration };
      this.#limiters[rate] = shared
        ? new RateLimiterPostgres({ ...options, ...table })
        : new RateLimiterMemory(options);
    }
  }

  /** Counts one use, or refuses. A shared rate takes its own connection: call it outside transactions. */
  async spend(rate, key) {
    await this.#limiters[rate]
      .consume(this.#storedKey(rate, key))
      .catch(outcome => {
        throw outcome instanceof RateLimiterRes ? tooFast(outcome) : outcome;
      });
  }

  /** Gives back a use that turned out not to count. */
  async refund(rate, key) {
    await this.#limiters[rate].reward(this.#storedKey(rate, key));
  }

  #storedKey(rate, key) {
    return RATES[rate].shared ? this.vault.hash(key).toString('hex') : key;
  }
}
