import { Dependencies, Injectable } from '@nestjs/common';
import { Logger, run } from 'graphile-worker';
import { LOGGER } from '../common/logging.js';
import { SETTINGS } from '../config/settings.module.js';
import { DATABASE } from '../database/database.module.js';
import { JobsRepository } from './jobs.repository.js';

const CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn' };

/** Background work. Each job runs on one instance, and again if it fails. */
@Injectable()
@Dependencies(DATABASE, JobsRepository, SETTINGS, LOGGER)
export class JobsService {
  #sweeps = [];
  #tasks = {
    sweep: async () => {
      await Promise.all(this.#sweeps.map(sweep => sweep()));
    },
  };
  #runner;

  constructor(db, repository, settings, logger) {
    this.repository = repository;
    this.settings = settings;
    this.logger = logger;
    this.everyMinute(() => repository.unlockAbandoned(db));
    this.everyMinute(() => repository.removeGivenUp(db));
  }

  handle(task, handler) {
    this.#tasks[task] = handler;
  }

  everyMinute(sweep) {
    this.#sweeps.push(sweep);
  }

  /** The jobs commit, or roll back, with `trx`. */
  add(trx, task, payloads) {
    return this.repository.add(trx, task, payloads);
  }

  /** Only the server works the queue. Operator commands just add to it. */
  async start() {
    // The queue does not await its own "job done" query, so a connection lost just then would
    // end the process. The job stays locked instead, until the sweep frees it.
    process.on('unhandledRejection', err =>
      this.logger.error({ err }, 'background work failed'),
    );
    this.#runner = await run({
      connectionString: this.settings.DATABASE_URL,
      concurrency: CONCURRENCY,
      maxPoolSize: CONCURRENCY,
      noHandleSignals: true,
      taskList: this.#tasks,
      crontab: '* * * * * sweep ?max=1',
      logger: new Logger(
        () => (level, message) =>
          this.logger[LOG_LEVELS[level] ?? 'debug'](message),
      ),
    });
  }

  async beforeApplicationShutdown() {
    await this.#runner?.stop();
  }
}
