import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Post,
  Put,
} from '@nestjs/common';
import { applicationForm } from '@otobanko/shared';
import { Actor, Allow, Public } from '../common/access.js';
import { Language } from '../common/params.js';
import { ApplicationsService } from './applications.service.js';
import { newApplication } from './membership.validator.js';

@Controller('applications')
@Allow('applicant', 'main')
@Dependencies(ApplicationsService)
export class ApplicationsController {
  constructor(applications) {
    this.applications = applications;
  }

  @Post()
  @Public()
  @Bind(Body({ schema: newApplication }), Language())
  submit(application, language) {
    return this.applications.submit(application, language);
  }

  @Get('mine')
  @Bind(Actor())
  read(actor) {
    return this.applications.readOwn(actor);
  }

  @Put('mine')
  @Bind(Actor(), Body({ schema: applicationForm }))
  edit(actor, form) {
    return this.applications.edit(actor, form);
  }
}
