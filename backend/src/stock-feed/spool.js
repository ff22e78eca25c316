import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileTooLarge, MAX_BYTES } from './stock-feed.refusals.js';

/**
 * Receives all of `source` into a temporary file, then runs `work(bytes, size)`.
 * A slow sender so holds no database connection, and one that is cut off never reaches the database.
 */
export async function withSpooled(source, work) {
  const path = join(tmpdir(), `otobanko-stock-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // Without a name, the file goes away even if the process is killed.
    await unlink(path);
    let size = 0;
    for await (const chunk of source) {
      size += chunk.length;
      if (size > MAX_BYTES) throw fileTooLarge();
      await file.appendFile(chunk);
    }
    return await work(file.createReadStream({ start: 0 }), size);
  } finally {
    await file.close();
  }
}
