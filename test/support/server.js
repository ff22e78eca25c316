import { startScratchStack } from '../../dev/scratch-stack.js';

/** The real server on a database of its own, with what tests ask of it. */
export async function startServer(settings) {
  const logs = [];
  const stack = await startScratchStack(
    { DATABASE_POOL_SIZE: 5, CODES_PER_IP_PER_HOUR: 10_000, ...settings },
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
  };
}
