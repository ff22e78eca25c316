import { Module } from '@nestjs/common';
import { CentresModule } from '../centres/centres.module.js';
import { StagedRowsRepository } from './staged-rows.repository.js';
import { StockFeedController } from './stock-feed.controller.js';
import { StockFeedRepository } from './stock-feed.repository.js';
import { StockFeedService } from './stock-feed.service.js';

@Module({
  imports: [CentresModule],
  controllers: [StockFeedController],
  providers: [StagedRowsRepository, StockFeedRepository, StockFeedService],
})
export class StockFeedModule {}
