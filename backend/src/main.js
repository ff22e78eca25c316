import { once } from 'node:events';
import { format } from 'node:url';
import { LOGGER } from './common/logging.js';
import { runProgram, StartupError } from './common/startup.js';
import { SETTINGS } from './config/settings.module.js';
import { DATABASE } from './database/database.module.js';
import { assertMigrated } from './database/migrations.js';
import { serverFor } from './http-server.js';
import { createHttpApp } from './http.js';
import { JobsService } from './jobs/jobs.service.js';

const stopRequested = () =>
  Promise.race(['SIGINT', 'SIGTERM'].map(signal => once(process, signal)));

await runProgram(async () => {
  const app = await createHttpApp();
  const { HOST, PORT } = app.get(SETTINGS);
  await assertMigrated(app.get(DATABASE));

  const server = serverFor(app.getHttpAdapter().getInstance());
  await once(server.listen(PORT, HOST), 'listening').catch(error => {
    throw new StartupError(
      `Cannot listen at the settings HOST and PORT: ${error.message}`,
    );
  });
  await app.get(JobsService).start();
  const stopping = stopRequested();
  const url = format({
    protocol: 'http',
    hostname: HOST,
    port: server.address().port,
  });
  app.get(LOGGER).info({ url }, 'listening');

  // Requests under way finish first, then running jobs, and the database closes last.
  await stopping;
  await once(server.close(), 'close');
  await app.close();
});
