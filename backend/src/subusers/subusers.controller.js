import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { personForm } from '@otobanko/shared';
import { Actor, Allow } from '../common/access.js';
import { Id } from '../common/params.js';
import { listQuery } from '../database/paging.js';
import { SubusersService } from './subusers.service.js';
import { activation } from './subusers.validator.js';

@Controller('subusers')
@Allow('main')
@Dependencies(SubusersService)
export class SubusersController {
  constructor(subusers) {
    this.subusers = subusers;
  }

  @Get()
  @Bind(Actor(), Query({ schema: listQuery() }))
  list(actor, paging) {
    return this.subusers.page(actor, paging);
  }

  @Post()
  @Bind(Actor(), Body({ schema: personForm }))
  invite(actor, person) {
    return this.subusers.invite(actor, person);
  }

  @Patch(':id')
  @Bind(Actor(), Id(), Body({ schema: activation }))
  setActive(actor, id, { active }) {
    return active
      ? this.subusers.reactivate(actor, id)
      : this.subusers.deactivate(actor, id);
  }
}
