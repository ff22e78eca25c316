import { Dependencies, Injectable } from '@nestjs/common';
import { membershipActions } from '@otobanko/shared';
import { BusinessesService } from '../businesses/businesses.service.js';
import { DATABASE } from '../database/database.module.js';
import { LinksService } from '../links/links.service.js';
import { OrdersService } from '../orders/orders.service.js';
import { UsersService } from '../users/users.service.js';
import { ApplicationsService } from './applications.service.js';
import { changesSinceVerdict } from './membership.rules.js';
import { ReviewRepository } from './review.repository.js';

/** What an administrator reads before deciding. */
@Injectable()
@Dependencies(
  DATABASE,
  ReviewRepository,
  ApplicationsService,
  BusinessesService,
  UsersService,
  LinksService,
  OrdersService,
)
export class ReviewService {
  constructor(db, repository, applications, businesses, users, links, orders) {
    this.db = db;
    this.repository = repository;
    this.applications = applications;
    this.businesses = businesses;
    this.users = users;
    this.links = links;
    this.orders = orders;
  }

  page(query) {
    return this.repository.page(this.db, query);
  }

  counts() {
    return this.repository.count(this.db);
  }

  async read(id) {
    const { db } = this;
    // The version is read first: if an edit lands in between, a decision on this reply is stale.
    const business = await this.businesses.get(db, id);
    const [
      summary,
      application,
      history,
      related,
      notes,
      users,
      links,
      openOrders,
    ] = await Promise.all([
      this.repository.findSummary(db, id),
      this.applications.applicationOf(db, business),
      this.businesses.historyOf(db, id),
      this.businesses.relatedTo(db, id),
      this.repository.listNotes(db, id),
      this.users.list(db, { businessId: id }),
      this.links.listOf(db, id),
      this.orders.countOpenOf(db, id),
    ]);
    return {
      ...summary,
      ...application,
      actions: membershipActions(business),
      changes: changesSinceVerdict(history),
      history,
      related,
      notes,
      users,
      links,
      openOrders,
    };
  }

  /** A note is no change to the business, so it leaves the version alone. */
  async addNote(actor, businessId, text) {
    await this.businesses.get(this.db, businessId);
    return this.repository.insertNote(this.db, {
      businessId,
      byUserId: actor.id,
      text,
    });
  }
}
