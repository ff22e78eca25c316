import { execFile } from 'node:child_process';
import { ROOT } from '../../dev/server-process.js';

/** Runs a program from the repository's root, and gives `{code, stdout, stderr}` however it ends. */
export const runToEnd = ([program, ...args], settings) =>
  new Promise(resolve => {
    execFile(
      program,
      args,
      { cwd: ROOT, env: { ...process.env, ...settings } },
      (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** `{name: 'A', shipping: true}` as `--name A --shipping`. */
export const flags = (options = {}) =>
  Object.entries(options).flatMap(([name, value]) =>
    value === true ? [`--${name}`] : [`--${name}`, value],
  );
