import { Vault } from '../backend/src/common/secrets.js';
import { startCardTerminal } from './card-terminal/index.js';
import { httpClient } from './http-client.js';
import { startInbox } from './inbox.js';
import { openDatabase } from './postgres.js';
import { scenario } from './scenario.js';
import { spawnServer } from './server-process.js';
import { until } from './until.js';

/** The real server on a migrated database, with a local inbox and card terminal around it. */
export async function startStack(
  baseSettings,
  { ports = {}, ...serverOptions },
) {
  const db = await openDatabase(baseSettings.DATABASE_URL);
  const vault = new Vault(baseSettings.APP_SECRET);
  const inbox = await startInbox({ port: ports.inbox });
  const cardTerminal = await startCardTerminal({
    port: ports.cardTerminal,
    async secretOf(id) {
      const centre = await db('centres')
        .first('sealedPaymentSecret')
        .whereRaw('id::text = ?', [id]);
      return centre && vault.open(centre.sealedPaymentSecret);
    },
  });
  const settings = { ...baseSettings, SMTP_URL: inbox.url };
  const server = await spawnServer(settings, serverOptions);
  const { url } = server;

  return {
    url,
    settings,
    db,
    inbox,
    server,
    api: httpClient(url),
    given: scenario({ url, db, vault, inbox, cardTerminal }),

    /** Resolves once every queued mail has reached the inbox. */
    mailDelivered: () =>
      until(async () => !(await db('graphile_worker.jobs').first('id'))),

    async stop() {
      await server.stop();
      await Promise.all([cardTerminal.stop(), inbox.stop(), db.destroy()]);
    },
  };
}
