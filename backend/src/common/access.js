import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { Refusal } from './refusal.js';

export const ACCESS = 'access';
export const PUBLIC = 'public';

export const MEMBERS = ['main', 'sub'];
export const SIGNED_IN = [...MEMBERS, 'applicant', 'centre_staff', 'admin'];

/** Needs no session. A route with neither this nor `@Allow` refuses everyone. */
export const Public = () => SetMetadata(ACCESS, PUBLIC);

/** Who may call. A main user counts as `applicant` until the business is approved. */
export const Allow = (...roles) =>
  applyDecorators(SetMetadata(ACCESS, roles), ApiBearerAuth());

/** The caller as the database has them now: `{id, role, email, language, businessId, serviceCentreId, centreIds}`. */
export const Actor = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest().actor,
);

export const tradesWith = (actor, centreId) =>
  actor.centreIds.includes(centreId);

export function assertTradesWith(actor, centreId) {
  if (!tradesWith(actor, centreId)) throw new Refusal('link_required');
}
