import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/preview/serve.js';

/** Builds the app once for all workers, and returns the clean-up. */
export default async function buildApp() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'otobanko-app-'));
  await buildPreview({ outDir, mode: 'development' });
  process.env.APP_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
