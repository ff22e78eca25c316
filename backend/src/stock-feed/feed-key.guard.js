import { Dependencies, Injectable } from '@nestjs/common';
import { CentresService } from '../centres/centres.service.js';
import { bearerOf } from '../common/params.js';
import { Refusal } from '../common/refusal.js';

/** The caller is a centre's own system, which has a feed key and no session. */
@Injectable()
@Dependencies(CentresService)
export class FeedKeyGuard {
  constructor(centres) {
    this.centres = centres;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const feedKey = bearerOf(request);
    const centre = feedKey && (await this.centres.findByFeedKey(feedKey));
    if (!centre) throw new Refusal('wrong_feed_key');
    request.centre = centre;
    return true;
  }
}
