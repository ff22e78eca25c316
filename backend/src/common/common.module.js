import { Global, Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { SETTINGS } from '../config/settings.module.js';
import { createLogger, LOGGER } from './logging.js';
import { ProblemFilter } from './problem.filter.js';
import { invalidInput } from './refusal.js';
import { Vault } from './secrets.js';

const validation = new StandardSchemaValidationPipe({
  exceptionFactory: invalidInput,
});

@Global()
@Module({
  providers: [
    { provide: LOGGER, inject: [SETTINGS], useFactory: createLogger },
    {
      provide: Vault,
      inject: [SETTINGS],
      useFactory: ({ APP_SECRET }) => new Vault(APP_SECRET),
    },
    { provide: APP_FILTER, useClass: ProblemFilter },
    { provide: APP_PIPE, useValue: validation },
  ],
  exports: [LOGGER, Vault],
})
export class CommonModule {}
