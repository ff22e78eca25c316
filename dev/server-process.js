import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../backend/src/common/startup.js';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const FROM_SOURCE = [
  '--import',
  './dev/compile/register.js',
  'backend/src/main.js',
];
const COMMANDS = {
  source: FROM_SOURCE,
  watch: ['--watch', '--watch-preserve-output', ...FROM_SOURCE],
  build: ['backend/dist/main.js'],
};

/** Runs the real server as a process of its own, and resolves once it listens. */
export async function spawnServer(
  settings,
  { from = 'source', onLog = () => {} } = {},
) {
  const child = spawn(process.execPath, COMMANDS[from], {
    cwd: ROOT,
    env: { ...process.env, PORT: 0, LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const kill = () => child.kill();
  process.once('exit', kill);

  const url = await new Promise((resolve, reject) => {
    closed.then(() =>
      reject(new StartupError('The server stopped while starting.')),
    );
    createInterface(child.stdout).on('line', line => {
      if (line.endsWith('"msg":"listening"}')) resolve(JSON.parse(line).url);
      else onLog(line);
    });
  });

  async function stop(signal) {
    process.off('exit', kill);
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }
  return { url, pid: child.pid, stop };
}
