import { LOGGER } from './common/logging.js';
import { runProgram, StartupError } from './common/startup.js';
import { SETTINGS } from './config/settings.module.js';
import { DATABASE } from './database/database.module.js';
import { assertMigrated } from './database/migrations.js';
import { createHttpApp } from './http.js';
import { JobsService } from './jobs/jobs.service.js';

await runProgram(async () => {
  const app = await createHttpApp();
  const { HOST, PORT } = app.get(SETTINGS);

  await assertMigrated(app.get(DATABASE));
  await app.listen(PORT, HOST).catch(error => {
    throw new StartupError(
      `Cannot listen at the settings HOST and PORT: ${error.message}`,
    );
  });
  await app.get(JobsService).start();
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  app.get(LOGGER).info({ url: await app.getUrl() }, 'listening');
});
