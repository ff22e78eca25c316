import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { AddressesService } from '../addresses/addresses.service.js';
import { AuthService } from '../auth/auth.service.js';
import { CodesService } from '../auth/codes.service.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { changesBetween, postalPart } from '../businesses/changes.js';
import { Refusal } from '../common/refusal.js';
import { SETTINGS } from '../config/settings.module.js';
import { DATABASE } from '../database/database.module.js';
import { LimitsService } from '../limits/limits.service.js';
import { MailService } from '../mail/mail.service.js';
import { UsersService } from '../users/users.service.js';
import { membershipMail } from './membership.mails.js';
import { ownersHistory, statusChange } from './membership.rules.js';
import { searchTextOf } from './search-text.js';

/** The applicant's side of membership. */
@Injectable()
@Dependencies(
  DATABASE,
  BusinessesService,
  UsersService,
  AddressesService,
  CodesService,
  AuthService,
  LimitsService,
  MailService,
  SETTINGS,
)
export class ApplicationsService {
  constructor(
    db,
    businesses,
    users,
    addresses,
    codes,
    auth,
    limits,
    mail,
    settings,
  ) {
    this.db = db;
    this.businesses = businesses;
    this.users = users;
    this.addresses = addresses;
    this.codes = codes;
    this.auth = auth;
    this.limits = limits;
    this.mail = mail;
    this.supportEmail = settings.SUPPORT_EMAIL;
  }

  async submit({ challengeId, code, ...form }, language) {
    const { contactName, email, ...details } = form;
    const confirmedEmail = await this.codes.check(
      { challengeId, code },
      'apply',
    );
    if (confirmedEmail !== email) throw new Refusal('wrong_code');

    return this.#claimingTaxId(email, async trx => {
      await this.codes.useUp(trx, challengeId);
      const userId = randomUUID();
      const business = await this.businesses.create(
        trx,
        {
          ...details,
          defaultAddressId: randomUUID(),
          searchText: searchTextOf(form),
        },
        { kind: 'submitted', byUserId: userId },
      );
      await this.addresses.saveBusinessAddress(trx, business, form.address);

      const unusedInvite = { email, role: 'sub', lastSignInAt: null };
      await this.users.change(trx, unusedInvite, { active: false });
      const user = await this.users.create(trx, {
        id: userId,
        businessId: business.id,
        role: 'main',
        name: contactName,
        email,
        phone: form.phone,
        language,
      });
      await this.mail.queue(trx, [user], membershipMail('submitted', business));
      return this.auth.signIn(trx, email, language);
    });
  }

  async edit(actor, form) {
    const { contactName, ...details } = form;
    await this.#claimingTaxId(actor.email, async trx => {
      const before = await this.applicationOf(
        trx,
        await this.businesses.lockDetails(trx, actor.businessId),
      );
      if (before.status === 'approved') throw new Refusal('move_not_allowed');
      const resubmitted = before.status === 'rejected';
      const changes = changesBetween(before, form);
      if (changes.length === 0 && !resubmitted) return;

      const business = await this.businesses.changeDetails(
        trx,
        before.id,
        {
          ...details,
          ...(resubmitted && { ...statusChange('pending'), resubmitted }),
          searchText: searchTextOf({ ...before, ...form }),
        },
        {
          kind: resubmitted ? 'resubmitted' : 'edited',
          byUserId: actor.id,
          changes,
        },
      );
      await this.addresses.saveBusinessAddress(trx, business, form.address);
      const applicant = await this.users.change(
        trx,
        { id: actor.id },
        { name: contactName, phone: form.phone },
      );
      if (resubmitted)
        await this.mail.queue(
          trx,
          applicant,
          membershipMail('submitted', business),
        );
    });
    return this.readOwn(actor);
  }

  async readOwn({ businessId }) {
    const business = await this.businesses.get(this.db, businessId);
    const history = await this.businesses.historyOf(this.db, businessId);
    return {
      ...(await this.applicationOf(this.db, business)),
      history: ownersHistory(history),
    };
  }

  /** The business with the rest of its form. A deleted account has no contact or address. */
  async applicationOf(db, business) {
    const { id, defaultAddressId } = business;
    const mainUser = await this.users.find(db, {
      businessId: id,
      role: 'main',
    });
    return {
      ...business,
      contactName: mainUser?.name ?? null,
      email: mainUser?.email ?? null,
      address:
        defaultAddressId &&
        postalPart(await this.addresses.snapshot(db, id, defaultAddressId)),
    };
  }

  /**
   * A transaction that may meet a taken tax ID. Each such answer tells who is a member, so they
   * are rationed. The ration is spent in advance, or a burst of parallel tries would outrun it.
   */
  async #claimingTaxId(email, work) {
    await this.limits.spend('DUPLICATES_PER_DAY', email);
    const claim = this.db.transaction(work);
    const [{ reason }] = await Promise.allSettled([claim]);
    if (reason?.constraint === 'one_business_per_tax_id')
      throw new Refusal('duplicate_tax_id', {
        supportEmail: this.supportEmail,
      });
    await this.limits.refund('DUPLICATES_PER_DAY', email);
    return claim;
  }
}
