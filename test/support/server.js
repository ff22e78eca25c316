import { randomBytes } from 'node:crypto';
import { freePort, HOST } from '../../dev/ports.js';
import { dropDatabase, siblingUrl } from '../../dev/postgres.js';
import { LOCAL_SETTINGS } from '../../dev/settings.js';
import { startStack } from '../../dev/stack.js';

export const newDatabaseUrl = () =>
  siblingUrl(`otobanko_test_${randomBytes(6).toString('hex')}`);

/** The development stack on a database of its own, which `stop` drops. */
export async function startServer(settings) {
  const PORT = await freePort();
  const DATABASE_URL = newDatabaseUrl();
  const logs = [];
  const stack = await startStack(
    {
      ...LOCAL_SETTINGS,
      DATABASE_URL,
      PORT,
      PUBLIC_URL: `http://${HOST}:${PORT}`,
      DATABASE_POOL_SIZE: 5,
      CODES_PER_IP_PER_HOUR: 10_000,
      ...settings,
    },
    { onLog: line => logs.push(line) },
  );

  return {
    ...stack,
    logs,

    /** Every mail to this address but its codes, once the queue is empty. */
    async mailsTo(email) {
      await stack.mailDelivered();
      return stack.inbox.mails.filter(mail => mail.to === email && !mail.code);
    },

    /** Runs the server's minutely clean-up now. */
    async sweep() {
      await stack.db.raw(`select graphile_worker.add_job('sweep')`);
      await stack.mailDelivered();
    },

    async stop() {
      await stack.stop();
      await dropDatabase(DATABASE_URL);
    },
  };
}
