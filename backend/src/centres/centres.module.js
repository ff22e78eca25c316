import { Module } from '@nestjs/common';
import { CentresController } from './centres.controller.js';
import { CentresRepository } from './centres.repository.js';
import { CentresService } from './centres.service.js';

@Module({
  controllers: [CentresController],
  providers: [CentresRepository, CentresService],
  exports: [CentresService],
})
export class CentresModule {}
