import { Injectable } from '@nestjs/common';
import { pageOf } from '../database/paging.js';

const USER = [
  'id',
  'role',
  'name',
  'email',
  'phone',
  'language',
  'active',
  'businessId',
  'serviceCentreId',
  'lastSignInAt',
  'createdAt',
];

// A deleted account keeps its row, without an e-mail, for the orders that name it.
const existing = (db, where) => db('users').where(where).whereNotNull('email');

@Injectable()
export class UsersRepository {
  list(db, where) {
    return existing(db, where).select(USER).orderBy(['createdAt', 'id']);
  }

  page(db, where, paging) {
    return pageOf(existing(db, where).select(USER), paging, 'users.createdAt');
  }

  async insert(db, user) {
    const [inserted] = await db('users').insert(user, USER);
    return inserted;
  }

  update(db, where, changes) {
    return existing(db, where).update(changes, USER);
  }
}
