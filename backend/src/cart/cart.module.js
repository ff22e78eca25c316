import { Module } from '@nestjs/common';
import { CentresModule } from '../centres/centres.module.js';
import { StockModule } from '../stock/stock.module.js';
import { CartController } from './cart.controller.js';
import { CartRepository } from './cart.repository.js';
import { CartService } from './cart.service.js';

@Module({
  imports: [CentresModule, StockModule],
  controllers: [CartController],
  providers: [CartRepository, CartService],
  exports: [CartService],
})
export class CartModule {}
