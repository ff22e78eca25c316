import { Dependencies, Global, Module } from '@nestjs/common';
import { LOGGER } from '../common/logging.js';
import { SETTINGS } from '../config/settings.module.js';
import { connect } from './connect.js';

/** The Knex instance. Services hand it, or a transaction of it, to repositories. */
export const DATABASE = Symbol('DATABASE');

@Global()
@Module({
  providers: [
    { provide: DATABASE, inject: [SETTINGS, LOGGER], useFactory: connect },
  ],
  exports: [DATABASE],
})
@Dependencies(DATABASE)
export class DatabaseModule {
  constructor(db) {
    this.db = db;
  }

  onApplicationShutdown() {
    return this.db.destroy();
  }
}
