import { fileURLToPath } from 'node:url';
import { transformFile } from '@swc/core';

const SERVER_SOURCES = new URL('../../backend/src/', import.meta.url).href;

export async function load(url, context, nextLoad) {
  if (!url.startsWith(SERVER_SOURCES)) return nextLoad(url, context);
  const { code } = await transformFile(fileURLToPath(url), {
    sourceMaps: 'inline',
  });
  return { format: 'module', source: code, shortCircuit: true };
}
