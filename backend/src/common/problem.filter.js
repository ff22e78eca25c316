import { Catch, Dependencies, HttpException } from '@nestjs/common';
import { LOGGER } from './logging.js';
import { Refusal } from './refusal.js';

const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large' };

/** Nest and Express refuse unknown routes and unreadable bodies in their own terms. */
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  const status =
    error instanceof HttpException ? error.getStatus() : error.status;
  if (status >= 400 && status < 500)
    return new Refusal(CODE_BY_STATUS[status] ?? 'unreadable');
  return new Refusal('server_error');
}

/** Answers every error as RFC 9457 problem details. */
@Catch()
@Dependencies(LOGGER)
export class ProblemFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    const requestId = response.req.id;
    const { status, code, message, data } = asRefusal(error);

    if (code === 'server_error')
      this.logger.error({ requestId, err: error }, 'request failed');
    if (data.retryAfter) response.set('Retry-After', data.retryAfter);
    response
      .status(status)
      .type('application/problem+json')
      .json({ status, code, detail: message, requestId, ...data });
  }
}
