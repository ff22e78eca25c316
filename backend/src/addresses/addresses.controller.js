import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { addressForm } from '@otobanko/shared';
import { Actor, Allow, MEMBERS } from '../common/access.js';
import { Id } from '../common/params.js';
import { listQuery } from '../database/paging.js';
import { AddressesService } from './addresses.service.js';

@Controller('addresses')
@Allow(...MEMBERS)
@Dependencies(AddressesService)
export class AddressesController {
  constructor(addresses) {
    this.addresses = addresses;
  }

  @Get()
  @Bind(Actor(), Query({ schema: listQuery() }))
  list(actor, paging) {
    return this.addresses.page(actor, paging);
  }

  @Post()
  @Bind(Actor(), Body({ schema: addressForm }))
  create(actor, form) {
    return this.addresses.create(actor, form);
  }

  @Put(':id')
  @Bind(Actor(), Id(), Body({ schema: addressForm }))
  edit(actor, id, form) {
    return this.addresses.edit(actor, id, form);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(Actor(), Id())
  remove(actor, id) {
    return this.addresses.remove(actor, id);
  }
}
