import { setTimeout } from 'node:timers/promises';

/** Polls until `probe` returns something, and returns that. */
export async function until(probe, seconds = 60) {
  const deadline = performance.now() + seconds * 1000;
  while (performance.now() < deadline) {
    const result = await probe();
    if (result) return result;
    await setTimeout(25);
  }
  throw new Error(`Gave up waiting for ${probe}`);
}
