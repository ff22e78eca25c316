import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { noteForm } from '@otobanko/shared';
import { Actor, Allow } from '../common/access.js';
import { Id } from '../common/params.js';
import { DecisionsService } from './decisions.service.js';
import {
  decision,
  emailChange,
  limitChange,
  queueQuery,
} from './membership.validator.js';
import { ReviewService } from './review.service.js';

@Controller('admin')
@Allow('admin')
@Dependencies(ReviewService, DecisionsService)
export class ReviewController {
  constructor(review, decisions) {
    this.review = review;
    this.decisions = decisions;
  }

  @Get('businesses')
  @Bind(Query({ schema: queueQuery }))
  list(query) {
    return this.review.page(query);
  }

  @Get('counts')
  counts() {
    return this.review.counts();
  }

  @Get('businesses/:id')
  @Bind(Id())
  read(id) {
    return this.review.read(id);
  }

  @Post('businesses/:id/decision')
  @HttpCode(200)
  @Bind(Actor(), Id(), Body({ schema: decision }))
  decide(actor, id, verdict) {
    return this.decisions.decide(actor, id, verdict);
  }

  @Patch('businesses/:id')
  @Bind(Actor(), Id(), Body({ schema: limitChange }))
  setLimit(actor, id, change) {
    return this.decisions.setLimit(actor, id, change);
  }

  @Put('businesses/:id/email')
  @Bind(Actor(), Id(), Body({ schema: emailChange }))
  replaceEmail(actor, id, change) {
    return this.decisions.replaceEmail(actor, id, change);
  }

  @Post('businesses/:id/notes')
  @Bind(Actor(), Id(), Body({ schema: noteForm }))
  addNote(actor, id, { text }) {
    return this.review.addNote(actor, id, text);
  }
}
