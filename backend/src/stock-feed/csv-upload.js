import { createParamDecorator } from '@nestjs/common';
import { Refusal } from '../common/refusal.js';
import { fileTooLarge, MAX_BYTES } from './stock-feed.refusals.js';

const unreadable = detail => new Refusal('unreadable', { detail });

/** Leaves the connection open if the reader stops early, so that the refusal reaches the sender. */
async function* bodyOf(request) {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw unreadable('The upload was cut off.');
  } finally {
    request.resume();
  }
}

/** `{centre, bytes, encoding}`: the sender as `FeedKeyGuard` found it, and its file, not yet received. */
export const CsvUpload = createParamDecorator((_, context) => {
  const request = context.switchToHttp().getRequest();
  const { 'content-type': type, 'content-length': length } = request.headers;
  if (!/^text\/csv *(;|$)/i.test(type))
    throw unreadable(
      'Send the file itself as the body, with "Content-Type: text/csv".',
    );
  // The query parser drops an option with no value, and `?dryRun` must not replace the stock.
  if (/[?&]dry[^=&]*=?(&|$)/i.test(request.url))
    throw new Refusal('invalid', { errors: { dryRun: 'required' } });
  if (Number(length) > MAX_BYTES) throw fileTooLarge();
  return {
    centre: request.centre,
    bytes: bodyOf(request),
    encoding: /charset="?([^";]+)/i.exec(type)?.[1],
  };
});
