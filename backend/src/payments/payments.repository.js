import { Injectable } from '@nestjs/common';

const silent = (db, minutes) =>
  db('paymentAttempts')
    .where({ state: 'started' })
    .whereRaw('heard_at < now() - make_interval(mins => ?)', minutes);

@Injectable()
export class PaymentsRepository {
  listOf(db, orderId) {
    return db('paymentAttempts')
      .select('id', 'reference', 'amount', 'state', 'awaitsCallback')
      .where({ orderId })
      .orderBy('at');
  }

  find(db, reference) {
    return db('paymentAttempts').first('orderId').where({ reference });
  }

  insert(trx, attempt) {
    return trx('paymentAttempts').insert(attempt);
  }

  update(trx, id, changes) {
    return trx('paymentAttempts')
      .where({ id })
      .update({ ...changes, heardAt: trx.fn.now() });
  }

  abandonOpen(trx, orderId) {
    return trx('paymentAttempts')
      .where({ orderId, state: 'started' })
      .update({ state: 'abandoned' });
  }

  listSilentOrderIds(db, minutes) {
    return silent(db, minutes)
      .select('orderId')
      .then(rows => rows.map(row => row.orderId));
  }

  abandonSilent(trx, orderId, minutes) {
    return silent(trx, minutes)
      .where({ orderId })
      .update({ state: 'abandoned' });
  }
}
