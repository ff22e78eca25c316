import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from '../backend/src/common/startup.js';

export const HOST = '127.0.0.1';

/** Listens on loopback, and returns the port. */
export async function listen(server, port = 0) {
  try {
    await once(server.listen(port, HOST), 'listening');
    return server.address().port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${port} is busy. Stop the program that uses it, and try again.`,
    );
  }
}

/** Returns `wanted` if it is free; with no argument, any free port. */
export async function freePort(wanted) {
  const server = createServer();
  const port = await listen(server, wanted);
  await once(server.close(), 'close');
  return port;
}
