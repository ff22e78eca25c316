import { createServer, IncomingMessage, ServerResponse } from 'node:http';

/**
 * Node's HTTP server for an Express app. Express changes the prototype of every request and
 * response, which throws V8 off its fast paths. These are born with that prototype instead.
 */
export function serverFor(express) {
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  express.request = Object.setPrototypeOf(Request.prototype, express.request);
  express.response = Object.setPrototypeOf(
    Response.prototype,
    express.response,
  );

  const server = createServer(
    { IncomingMessage: Request, ServerResponse: Response },
    (request, response) => {
      // A busy keep-alive connection would otherwise hold up a shutdown for ever.
      if (!server.listening) response.setHeader('Connection', 'close');
      express(request, response);
    },
  );
  return server;
}
