import { Injectable } from '@nestjs/common';
import { countByStatus, countOf } from '../database/queries.js';

const COLUMNS =
  'part_number, brand_key, brand, description, unit_price, quantity';

/** Works out how the staged rows differ from a centre's stock, and writes the difference. */
@Injectable()
export class StockFeedRepository {
  /** Waits for any other load of the centre. The centre's own row stays free, since orders need it. */
  lockStock(trx, centreId) {
    return trx.raw(
      "select pg_advisory_xact_lock(hashtext('stock'), hashtext(?))",
      centreId,
    );
  }

  /** Fills the table `stock_changes`, which lasts until the transaction ends. */
  findChanges(trx, centreId, { merge }) {
    return trx.raw(
      `create temporary table stock_changes on commit drop as
       select part_number, brand_key, sent.brand, sent.description, sent.unit_price, sent.quantity, stored.row_id,
         case when stored.row_id is null then 'added' when sent.line is null then 'removed' else 'changed' end as kind
       from (select * from staged_rows where is_good) sent
       ${merge ? 'left' : 'full'} join (select ctid as row_id, * from stock_items where centre_id = ?) stored
         using (part_number, brand_key)
       where (sent.quantity, sent.unit_price, sent.description)
         is distinct from (stored.quantity, stored.unit_price, stored.description)`,
      centreId,
    );
  }

  /** A part that only a bad row names is not removed. Returns how many are kept. */
  async keepPartsOfBadRows(trx) {
    const { rowCount } = await trx.raw(`
      delete from stock_changes using staged_rows bad
      where kind = 'removed' and not bad.is_good and bad.part_number = stock_changes.part_number
        and bad.brand_key in ('', stock_changes.brand_key)`);
    return rowCount;
  }

  countChanges(trx) {
    return countByStatus(trx('stockChanges'), 'kind', [
      'added',
      'changed',
      'removed',
    ]);
  }

  countStock(trx, centreId) {
    return countOf(trx('stockItems').where({ centreId }));
  }

  /** With `renewUnchanged`, every good row is written, so that its age starts again. */
  async applyChanges(trx, centreId, { renewUnchanged }) {
    await trx.raw(
      "delete from stock_items where ctid = any(array(select row_id from stock_changes where kind = 'removed'))",
    );
    await trx.raw(
      `insert into stock_items (centre_id, ${COLUMNS})
       select ?, ${COLUMNS} from ${renewUnchanged ? 'staged_rows where is_good' : "stock_changes where kind <> 'removed'"}
       order by part_number
       on conflict (centre_id, part_number, brand_key) do update
       set (brand, description, unit_price, quantity, updated_at)
         = (excluded.brand, excluded.description, excluded.unit_price, excluded.quantity, now())`,
      centreId,
    );
  }
}
