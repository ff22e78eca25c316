import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';

/** Runs `work` with the server's services, without serving HTTP or working the queue. */
export async function withServices(work) {
  const context = await NestFactory.createApplicationContext(AppModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}
