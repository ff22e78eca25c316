import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../common/refusal.js';
import { onBreach } from '../database/queries.js';
import { UsersRepository } from './users.repository.js';

const refuseTakenEmail = onBreach(
  'one_active_user_per_email',
  () => new Refusal('email_taken'),
);

/** `where` picks users by their fields, such as `{businessId, role: 'sub'}`. */
@Injectable()
@Dependencies(UsersRepository)
export class UsersService {
  constructor(repository) {
    this.repository = repository;
  }

  list(db, where) {
    return this.repository.list(db, where);
  }

  page(db, where, paging) {
    return this.repository.page(db, where, paging);
  }

  async find(db, where) {
    const [user] = await this.list(db, where);
    return user;
  }

  findActive(db, where) {
    return this.find(db, { ...where, active: true });
  }

  staffOf(db, serviceCentreId) {
    return this.list(db, { serviceCentreId, active: true });
  }

  create(db, user) {
    return this.repository.insert(db, user).catch(refuseTakenEmail);
  }

  /** Returns the changed users. */
  change(db, where, changes) {
    return this.repository.update(db, where, changes).catch(refuseTakenEmail);
  }
}
