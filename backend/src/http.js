import { parse } from 'node:querystring';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import helmet from 'helmet';
import { AppModule } from './app.module.js';
import { LOGGER, logRequests } from './common/logging.js';
import { SETTINGS } from './config/settings.module.js';

/** `?brand=` means the same as no brand. */
const parseQuery = text =>
  Object.fromEntries(
    Object.entries(parse(text)).filter(([, value]) => value !== ''),
  );

function forbidCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function serveOpenApi(app) {
  const about = new DocumentBuilder()
    .setTitle('Otobanko')
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, about),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
}

export async function createHttpApp() {
  const app = await NestFactory.create(AppModule, {
    logger: false,
    abortOnError: false,
    bodyParser: false,
    // Payment callbacks are signed over their exact bytes.
    rawBody: true,
  });
  app.set('trust proxy', app.get(SETTINGS).TRUST_PROXY ?? false);
  app.set('query parser', parseQuery);
  app.set('etag', false);
  app.use(logRequests(app.get(LOGGER)), helmet(), forbidCaching);
  app.useBodyParser('json', { limit: '256kb' });
  serveOpenApi(app);
  return app.init();
}
