import { Module } from '@nestjs/common';
import { BusinessesRepository } from './businesses.repository.js';
import { BusinessesService } from './businesses.service.js';
import { FlagsRepository } from './flags.repository.js';
import { HistoryRepository } from './history.repository.js';

@Module({
  providers: [
    BusinessesRepository,
    BusinessesService,
    FlagsRepository,
    HistoryRepository,
  ],
  exports: [BusinessesService],
})
export class BusinessesModule {}
