import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS, PUBLIC } from '../common/access.js';
import { bearerOf, languageOf } from '../common/params.js';
import { Refusal } from '../common/refusal.js';
import { SessionsService } from './sessions.service.js';

const standingOf = ({ role, businessId, businessStatus }) =>
  businessId && businessStatus !== 'approved' ? 'applicant' : role;

/** Guards every route, and refuses whoever the route does not name. */
@Injectable()
@Dependencies(Reflector, SessionsService)
export class AccessGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    const allowed =
      this.reflector.getAllAndOverride(ACCESS, [
        context.getHandler(),
        context.getClass(),
      ]) ?? [];
    if (allowed === PUBLIC) return true;

    const request = context.switchToHttp().getRequest();
    const actor = await this.sessions.authenticate(
      bearerOf(request),
      languageOf(request),
    );
    request.actor = actor;
    if (allowed.includes(standingOf(actor))) return true;
    throw new Refusal(
      allowed.includes(actor.role) ? 'business_not_approved' : 'forbidden',
    );
  }
}
