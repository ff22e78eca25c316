import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { Actor, Allow } from '../common/access.js';
import { Id } from '../common/params.js';
import { LinksService } from './links.service.js';
import {
  directoryQuery,
  linkDecision,
  linksQuery,
  newLink,
} from './links.validator.js';

@Controller()
@Dependencies(LinksService)
export class LinksController {
  constructor(links) {
    this.links = links;
  }

  @Get('centres')
  @Allow('main')
  @Bind(Actor(), Query({ schema: directoryQuery }))
  directory(actor, query) {
    return this.links.directory(actor, query);
  }

  @Post('links')
  @Allow('main')
  @HttpCode(200)
  @Bind(Actor(), Body({ schema: newLink }))
  apply(actor, { centreId }) {
    return this.links.apply(actor, centreId);
  }

  @Get('centre/links')
  @Allow('centre_staff')
  @Bind(Actor(), Query({ schema: linksQuery }))
  list(actor, query) {
    return this.links.page(actor, query);
  }

  @Post('centre/links/:id/decision')
  @Allow('centre_staff')
  @HttpCode(200)
  @Bind(Actor(), Id(), Body({ schema: linkDecision }))
  decide(actor, id, decision) {
    return this.links.decide(actor, id, decision);
  }
}
