// `npm run dev`
import { runProgram } from '../backend/src/common/startup.js';
import { freePort } from './ports.js';
import { startPreview } from './preview/serve.js';
import { ACCOUNTS } from './sample-data/accounts.js';
import {
  holdsNoBusiness,
  holdsSampleData,
  loadSampleData,
} from './sample-data/index.js';
import { developmentSettings, PORTS } from './settings.js';
import { startStack } from './stack.js';

function showUnlessRoutine(line) {
  if (!line.startsWith('{"level":30')) console.log(line);
}

await runProgram(async () => {
  // The server's process is stopped on exit, and everything else lives in this one.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit());
  for (const port of Object.values(PORTS)) await freePort(port);

  const stack = await startStack(developmentSettings(), {
    ports: PORTS,
    from: 'watch',
    onLog: showUnlessRoutine,
  });
  const preview = await startPreview({
    port: PORTS.preview,
    apiUrl: stack.url,
    inbox: stack.inbox,
    accounts: Object.values(ACCOUNTS),
  });

  if ((await holdsNoBusiness(stack.db)) && !(await holdsSampleData(stack.db))) {
    console.log('Loading the sample data…');
    await loadSampleData(stack);
  }
  console.log(`\nOtobanko is running at ${preview.url}\n`);
});
