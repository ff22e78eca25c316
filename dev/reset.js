// `npm run dev:reset`
import { runProgram, StartupError } from '../backend/src/common/startup.js';
import { freePort } from './ports.js';
import { developmentUrl, dropDatabase, openDatabase } from './postgres.js';
import { holdsNoBusiness, holdsSampleData } from './sample-data/index.js';
import { PORTS } from './settings.js';

await runProgram(async () => {
  await freePort(PORTS.inbox).catch(() => {
    throw new StartupError('Stop `npm run dev` first.');
  });

  const db = await openDatabase(developmentUrl());
  const isDisposable =
    (await holdsSampleData(db)) || (await holdsNoBusiness(db));
  await db.destroy();
  if (!isDisposable)
    throw new StartupError(
      'This database holds businesses and no sample data, so it was left alone.',
    );

  await dropDatabase(developmentUrl());
  console.log('Done. `npm run dev` loads fresh sample data.');
});
