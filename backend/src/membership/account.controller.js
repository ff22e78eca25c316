import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
} from '@nestjs/common';
import { Actor, Allow, SIGNED_IN } from '../common/access.js';
import { ClosingService } from './closing.service.js';

@Controller('me')
@Allow(...SIGNED_IN)
@Dependencies(ClosingService)
export class AccountController {
  constructor(closing) {
    this.closing = closing;
  }

  @Delete()
  @HttpCode(204)
  @Bind(Actor())
  remove(actor) {
    return this.closing.deleteAccount(actor);
  }
}
