import { Injectable } from '@nestjs/common';
import { statement } from '../database/queries.js';

const selectByNumber = statement(
  'select-stock-by-number',
  `select centres.brands, stock.brand, stock.description, stock.unit_price, stock.currency, stock.quantity,
     greatest(stock.updated_at, centres.stock_confirmed_at) as updated_at
   from centres
   left join stock_items stock on stock.centre_id = centres.id and stock.part_number = :partNumber
   where centres.id = :centreId`,
);

const selectByKeys = statement(
  'select-stock-by-keys',
  `select wanted.position, centres.brands, stock.description, stock.unit_price, stock.quantity
   from json_to_recordset(?) as wanted (position int, "centreId" uuid, "partNumber" text, "brandKey" text)
   join centres on centres.id = wanted."centreId"
   join stock_items stock on (stock.centre_id, stock.part_number, stock.brand_key)
     = (wanted."centreId", wanted."partNumber", wanted."brandKey")`,
);

@Injectable()
export class StockRepository {
  /** The centre's brands, and its rows for this number of whatever brand, in one round trip. */
  async findByNumber(db, centreId, partNumber) {
    const rows = await selectByNumber(db, { centreId, partNumber });
    return {
      brands: rows[0].brands,
      rows: rows.filter(row => row.brand).map(({ brands, ...row }) => row),
    };
  }

  findByKeys(db, keys) {
    return selectByKeys(db, [JSON.stringify(keys)]);
  }
}
