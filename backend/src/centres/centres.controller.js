import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Patch,
} from '@nestjs/common';
import { Actor, Allow } from '../common/access.js';
import { CentresService } from './centres.service.js';
import { settingsChange } from './centres.validator.js';

@Controller('centre/settings')
@Allow('centre_staff')
@Dependencies(CentresService)
export class CentresController {
  constructor(centres) {
    this.centres = centres;
  }

  @Get()
  @Bind(Actor())
  settings(actor) {
    return this.centres.settings(actor.serviceCentreId);
  }

  @Patch()
  @Bind(Actor(), Body({ schema: settingsChange }))
  changeSettings(actor, changes) {
    return this.centres.changeSettings(actor.serviceCentreId, changes);
  }
}
