import { Dependencies, Injectable } from '@nestjs/common';
import { availabilityOf, findBrand, foldText } from '@otobanko/shared';
import { assertTradesWith } from '../common/access.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { LimitsService } from '../limits/limits.service.js';
import { StockRepository } from './stock.repository.js';

/** Reads stock. A part of a brand that its centre is not authorised for is never shown. */
@Injectable()
@Dependencies(DATABASE, StockRepository, LimitsService)
export class StockService {
  constructor(db, repository, limits) {
    this.db = db;
    this.repository = repository;
    this.limits = limits;
  }

  async search(actor, { centreId, part: partNumber, brand }) {
    assertTradesWith(actor, centreId);
    await this.limits.spend('SEARCHES_PER_MINUTE', actor.id);

    const { brands, rows } = await this.repository.findByNumber(
      this.db,
      centreId,
      partNumber,
    );
    const chosen = brand && findBrand(brands, brand);
    if (brand && !chosen) throw new Refusal('brand_not_authorised');

    const items = rows.map(row => ({
      centreId,
      partNumber,
      ...row,
      brand: findBrand(chosen ? [chosen] : brands, row.brand),
      availability: availabilityOf(row.quantity),
    }));
    return { items: items.filter(item => item.brand) };
  }

  /** For each `{centreId, partNumber, brand}`, in order: its `{brand, description, unitPrice, quantity}` or undefined. */
  async lookUp(db, lines) {
    const parts = lines.map(() => undefined);
    if (lines.length === 0) return parts;

    const keys = lines.map(({ centreId, partNumber, brand }, position) => ({
      position,
      centreId,
      partNumber,
      brandKey: foldText(brand),
    }));
    for (const {
      position,
      brands,
      ...part
    } of await this.repository.findByKeys(db, keys)) {
      const brand = findBrand(brands, lines[position].brand);
      if (brand) parts[position] = { ...part, brand };
    }
    return parts;
  }
}
