import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { Actor, Allow, MEMBERS } from '../common/access.js';
import { StockService } from './stock.service.js';
import { searchQuery } from './stock.validator.js';

@Controller('search')
@Allow(...MEMBERS)
@Dependencies(StockService)
export class StockController {
  constructor(stock) {
    this.stock = stock;
  }

  @Get()
  @Bind(Actor(), Query({ schema: searchQuery }))
  search(actor, query) {
    return this.stock.search(actor, query);
  }
}
