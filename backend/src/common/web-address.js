import { z } from 'zod';

export const isLoopback = url =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

export const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be a web address', abort: true })
  .refine(
    url => url.startsWith('https://') || isLoopback(url),
    'must be https unless it is on loopback',
  );
