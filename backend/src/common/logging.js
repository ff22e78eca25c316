import { randomUUID } from 'node:crypto';
import { pino } from 'pino';

export const LOGGER = Symbol('LOGGER');

// A database error's other fields quote row values, tax IDs among them.
const err = ({ name, code, message, stack }) => ({
  name,
  code,
  message,
  stack,
});

export const createLogger = ({ LOG_LEVEL }) =>
  pino({ level: LOG_LEVEL, serializers: { err } });

/** Gives each request an id and one log line. Headers, queries and bodies stay out. */
export const logRequests = logger => (request, response, next) => {
  const began = performance.now();
  const { method, path } = request;
  request.id = randomUUID();
  response.setHeader('X-Request-Id', request.id);
  response.once('finish', () =>
    logger.info(
      {
        requestId: request.id,
        userId: request.actor?.id,
        method,
        path,
        status: response.statusCode,
        ms: Math.round(performance.now() - began),
      },
      'request',
    ),
  );
  next();
};
