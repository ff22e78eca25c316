import {
  Bind,
  Controller,
  Dependencies,
  Patch,
  Put,
  Query,
  UseGuards,
} from '@nestjs/common';
import { ApiBearerAuth, ApiBody, ApiConsumes } from '@nestjs/swagger';
import { Public } from '../common/access.js';
import { CsvUpload } from './csv-upload.js';
import { FeedKeyGuard } from './feed-key.guard.js';
import { StockFeedService } from './stock-feed.service.js';
import { feedQuery } from './stock-feed.validator.js';

const STOCK_FILE = {
  description: "Prices include VAT. The bearer token is the centre's feed key.",
  schema: { type: 'string' },
};

@Controller('stock')
@Public()
@UseGuards(FeedKeyGuard)
@ApiBearerAuth()
@ApiConsumes('text/csv')
@Dependencies(StockFeedService)
export class StockFeedController {
  constructor(feed) {
    this.feed = feed;
  }

  @Put()
  @ApiBody(STOCK_FILE)
  @Bind(CsvUpload(), Query({ schema: feedQuery }))
  replace({ centre, bytes, encoding }, query) {
    return this.feed.load(centre, bytes, { ...query, encoding });
  }

  @Patch()
  @ApiBody(STOCK_FILE)
  @Bind(CsvUpload(), Query({ schema: feedQuery }))
  merge({ centre, bytes, encoding }, query) {
    return this.feed.load(centre, bytes, {
      ...query,
      encoding,
      merge: true,
    });
  }
}
