const TIMES = {
  businesses: ['created_at', 'submitted_at', 'privacy_read_at'],
  business_history: ['at'],
  review_notes: ['at'],
  users: ['created_at'],
  links: ['applied_at', 'decided_at'],
  orders: ['created_at'],
  status_events: ['at'],
};

/** Stretches the few seconds since `began` over the last five days, keeping everything in order. */
export function backdate(db, began) {
  const stretch = (5 * 24 * 3600 * 1000) / (Date.now() - began);
  return db.transaction(async trx => {
    await trx.raw('alter table business_history disable trigger keep_history');
    for (const [table, columns] of Object.entries(TIMES)) {
      const earlier = columns.map(
        column => `${column} = now() - (now() - ${column}) * ${stretch}`,
      );
      await trx.raw(`update ${table} set ${earlier}`);
    }
    await trx.raw('alter table business_history enable trigger keep_history');
  });
}
