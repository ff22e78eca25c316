import { randomBytes } from 'node:crypto';
import { freePort, HOST } from './ports.js';
import { dropDatabase, siblingUrl } from './postgres.js';
import { LOCAL_SETTINGS } from './settings.js';
import { startStack } from './stack.js';

export const newDatabaseUrl = () =>
  siblingUrl(`otobanko_test_${randomBytes(6).toString('hex')}`);

/** The stack on free ports and a database of its own, which `stop` drops. */
export async function startScratchStack(settings, serverOptions = {}) {
  const PORT = await freePort();
  const DATABASE_URL = newDatabaseUrl();
  const stack = await startStack(
    {
      ...LOCAL_SETTINGS,
      DATABASE_URL,
      PORT,
      PUBLIC_URL: `http://${HOST}:${PORT}`,
      ...settings,
    },
    serverOptions,
  );
  return {
    ...stack,
    stop: () => stack.stop().then(() => dropDatabase(DATABASE_URL)),
  };
}
