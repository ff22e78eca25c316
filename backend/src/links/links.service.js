import { Dependencies, Injectable } from '@nestjs/common';
import { canApplyToCentre, LINK_MOVES } from '@otobanko/shared';
import { BusinessesService } from '../businesses/businesses.service.js';
import { CentresService } from '../centres/centres.service.js';
import { found, Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { MailService } from '../mail/mail.service.js';
import { UsersService } from '../users/users.service.js';
import { linkAppliedMail, linkDecidedMail } from './links.mails.js';
import { LinksRepository } from './links.repository.js';

const linkTo = (links, centreId) =>
  links.find(link => link.centreId === centreId) ?? null;

@Injectable()
@Dependencies(
  DATABASE,
  LinksRepository,
  BusinessesService,
  CentresService,
  UsersService,
  MailService,
)
export class LinksService {
  constructor(db, repository, businesses, centres, users, mail) {
    this.db = db;
    this.repository = repository;
    this.businesses = businesses;
    this.centres = centres;
    this.users = users;
    this.mail = mail;
  }

  listOf(db, businessId) {
    return this.repository.listOfBusiness(db, businessId);
  }

  async directory({ businessId }, query) {
    const [page, links] = await Promise.all([
      this.centres.pageActive(query),
      this.listOf(this.db, businessId),
    ]);
    return {
      ...page,
      items: page.items.map(centre => ({
        ...centre,
        link: linkTo(links, centre.id),
      })),
    };
  }

  async page({ serviceCentreId }, query) {
    const [page, counts] = await Promise.all([
      this.repository.pageOfCentre(this.db, serviceCentreId, query),
      this.repository.countOfCentre(this.db, serviceCentreId),
    ]);
    return { ...page, counts };
  }

  apply({ businessId }, centreId) {
    return this.db.transaction(async trx => {
      const business = await this.businesses.lockInGoodStanding(
        trx,
        businessId,
      );
      const centre = await this.centres.get(trx, centreId);
      if (!centre.active) throw new Refusal('not_found');

      const existing = linkTo(await this.listOf(trx, businessId), centreId);
      if (!canApplyToCentre(existing)) return existing;
      await this.mail.queue(
        trx,
        await this.users.staffOf(trx, centreId),
        linkAppliedMail(business),
      );
      return {
        ...(await this.repository.open(trx, businessId, centreId)),
        centreName: centre.name,
      };
    });
  }

  decide({ serviceCentreId }, id, { action, reason }) {
    const { from, to } = LINK_MOVES[action];
    return this.db.transaction(async trx => {
      const { status, businessId, business } = found(
        await this.repository.lock(trx, serviceCentreId, id),
      );
      if (status !== from) throw new Refusal('move_not_allowed');

      const link = await this.repository.decide(trx, id, {
        status: to,
        reason: reason || null,
      });
      const mainUser = await this.users.list(trx, {
        businessId,
        role: 'main',
        active: true,
      });
      const centre = await this.centres.get(trx, serviceCentreId);
      await this.mail.queue(trx, mainUser, linkDecidedMail(link, centre));
      return { ...link, business };
    });
  }

  revokeAllOf(trx, businessId) {
    return this.repository.revokeAllOf(trx, businessId);
  }
}
