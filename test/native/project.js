import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const inMobile = (...parts) =>
  path.resolve(import.meta.dirname, '../../mobile', ...parts);

export const read = (...parts) => readFileSync(inMobile(...parts), 'utf8');

export const requireInMobile = createRequire(inMobile('package.json'));

export const reactNative = (...args) =>
  promisify(execFile)(
    process.execPath,
    [requireInMobile.resolve('react-native/cli.js'), ...args],
    { cwd: inMobile() },
  );

/** The first group of each match. */
export const findAll = (pattern, text) =>
  Array.from(text.matchAll(pattern), match => match[1]);
