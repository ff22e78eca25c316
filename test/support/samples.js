import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const SAMPLES = join(import.meta.dirname, '../samples');

export const readSample = name => readFileSync(join(SAMPLES, name));
