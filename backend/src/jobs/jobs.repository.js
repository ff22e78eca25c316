import { Injectable } from '@nestjs/common';
import { statement } from '../database/queries.js';

const addJobs = statement(
  'add-jobs',
  'select count(graphile_worker.add_job(:task, payload)) from json_array_elements(:payloads) payload',
);

@Injectable()
export class JobsRepository {
  add(db, task, payloads) {
    return addJobs(db, { task, payloads: JSON.stringify(payloads) });
  }

  /** The queue itself would leave a killed instance's jobs locked for four hours. */
  unlockAbandoned(db) {
    return db.raw(`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'
      ))`);
  }

  /** A job that is out of tries would otherwise stay for ever, and a mail's personal details with it. */
  removeGivenUp(db) {
    return db.raw(`
      select count(*) from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
      ))`);
  }
}
