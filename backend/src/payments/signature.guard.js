import { Dependencies, Injectable } from '@nestjs/common';
import { fields } from '@otobanko/shared';
import { Webhook } from 'standardwebhooks';
import { CentresService } from '../centres/centres.service.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';

function isSignedWith(secret, { rawBody, headers }) {
  try {
    new Webhook(secret).verify(rawBody, headers, { jsonParse: false });
    return true;
  } catch {
    return false;
  }
}

/** Lets in only what the centre in the path signed within the last five minutes. */
@Injectable()
@Dependencies(DATABASE, CentresService)
export class SignatureGuard {
  constructor(db, centres) {
    this.db = db;
    this.centres = centres;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const { data: centreId } = fields.id.safeParse(request.params.centreId);
    const terminal =
      centreId && (await this.centres.findTerminal(this.db, centreId));
    if (!terminal || !isSignedWith(terminal.secret, request))
      throw new Refusal('wrong_signature');
    return true;
  }
}
