import { runProgram } from './common/startup.js';
import { SETTINGS } from './config/settings.module.js';
import { withServices } from './context.js';
import { DATABASE } from './database/database.module.js';
import { migrate } from './database/migrations.js';

await runProgram(async () => {
  const applied = await withServices(services =>
    migrate(services.get(DATABASE), services.get(SETTINGS)),
  );
  for (const name of applied) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
