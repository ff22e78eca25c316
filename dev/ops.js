// `npm run dev:ops`
import { runProgram } from '../backend/src/common/startup.js';
import { openDatabase } from './postgres.js';
import { developmentSettings } from './settings.js';

await runProgram(async () => {
  Object.assign(process.env, developmentSettings());
  const db = await openDatabase(process.env.DATABASE_URL);
  await db.destroy();
  await import('../backend/src/ops/main.js');
});
