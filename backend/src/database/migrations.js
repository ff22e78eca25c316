import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { StartupError } from '../common/startup.js';

const MIGRATIONS = {
  directory: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** Brings the job queue's schema and ours up to date. Returns the names of ours that ran. */
export async function migrate(db, { DATABASE_URL }) {
  await runMigrations({
    connectionString: DATABASE_URL,
    logger: new Logger(() => () => {}),
  });
  const [, applied] = await db.migrate.latest(MIGRATIONS);
  return applied;
}

export async function assertMigrated(db) {
  const [, pending] = await db.migrate.list(MIGRATIONS);
  if (pending.length > 0) {
    throw new StartupError(
      'The database has pending migrations. Run `npm run migrate` first.',
    );
  }
}
