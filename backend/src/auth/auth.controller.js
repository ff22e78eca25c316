import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Ip,
  Post,
} from '@nestjs/common';
import { Actor, Allow, Public, SIGNED_IN } from '../common/access.js';
import { Language } from '../common/params.js';
import { AuthService } from './auth.service.js';
import { codeAnswer, codeRequest, refreshRequest } from './auth.validator.js';
import { CodesService } from './codes.service.js';
import { SessionsService } from './sessions.service.js';

@Controller()
@Dependencies(AuthService, CodesService, SessionsService)
export class AuthController {
  constructor(auth, codes, sessions) {
    this.auth = auth;
    this.codes = codes;
    this.sessions = sessions;
  }

  @Post('auth/code')
  @Public()
  @HttpCode(200)
  @Bind(Body({ schema: codeRequest }), Ip(), Language())
  sendCode(request, ip, language) {
    return this.codes.send({ ...request, ip, language });
  }

  @Post('auth/login')
  @Public()
  @HttpCode(200)
  @Bind(Body({ schema: codeAnswer }), Language())
  login(answer, language) {
    return this.auth.login(answer, language);
  }

  @Post('auth/refresh')
  @Public()
  @HttpCode(200)
  @Bind(Body({ schema: refreshRequest }))
  refresh({ refreshToken }) {
    return this.sessions.refresh(refreshToken);
  }

  @Post('auth/logout')
  @Public()
  @HttpCode(204)
  @Bind(Body({ schema: refreshRequest }))
  logout({ refreshToken }) {
    return this.sessions.end(refreshToken);
  }

  @Get('me')
  @Allow(...SIGNED_IN)
  @Bind(Actor())
  me(actor) {
    return this.auth.profile(actor);
  }
}
