import { Dependencies, Injectable } from '@nestjs/common';
import { foldText } from '@otobanko/shared';
import { CentresService } from '../centres/centres.service.js';
import { Refusal } from '../common/refusal.js';
import { DATABASE } from '../database/database.module.js';
import { LoadQueue } from './load-queue.js';
import { StockFile } from './reader/stock-file.js';
import { withSpooled } from './spool.js';
import { StagedRowsRepository } from './staged-rows.repository.js';
import { fileRefused } from './stock-feed.refusals.js';
import { StockFeedRepository } from './stock-feed.repository.js';

const MAX_LISTED = 100;

async function* reporting(bytes, size, onProgress) {
  let done = 0;
  for await (const chunk of bytes) {
    yield chunk;
    done += chunk.length;
    onProgress?.(done / size);
  }
}

@Injectable()
@Dependencies(
  DATABASE,
  StockFeedRepository,
  StagedRowsRepository,
  CentresService,
)
export class StockFeedService {
  #queue = new LoadQueue();

  constructor(db, repository, staged, centres) {
    this.db = db;
    this.repository = repository;
    this.staged = staged;
    this.centres = centres;
  }

  /** Loads a CSV file, given as an iterable of bytes, whole or not at all. Returns the report. */
  load({ id, brands }, source, { encoding, brand, onProgress, ...options }) {
    return this.#queue.admit(id, () =>
      withSpooled(source, (bytes, size) => {
        const file = new StockFile(reporting(bytes, size, onProgress), {
          encoding,
          brand,
          centreBrands: brands,
        });
        return this.#queue.inTurn(() =>
          this.db.transaction(trx => this.#load(trx, id, file, options)),
        );
      }),
    );
  }

  async #load(trx, centreId, file, options) {
    const { merge, dryRun, skipBadRows, allowShrink } = options;
    const problems = await this.#stage(trx, file);
    if (problems.problemCount > 0 && !skipBadRows)
      throw new Refusal('stock_refused', problems);

    await this.repository.lockStock(trx, centreId);
    await this.repository.findChanges(trx, centreId, { merge });
    const kept = await this.repository.keepPartsOfBadRows(trx);
    const changes = await this.repository.countChanges(trx);
    if (changes.removed > 0 && !allowShrink)
      await this.#assertNotHalved(trx, centreId, changes.removed);

    const { brands } = await this.centres.get(trx, centreId);
    const otherBrands = await this.staged.otherBrands(
      trx,
      brands.map(foldText),
      MAX_LISTED,
    );
    // One date on the centre can vouch for all its rows only if the file named them all.
    if (!dryRun)
      await this.#save(trx, centreId, { confirmsAll: !merge && kept === 0 });
    return { rows: file.rowCount, ...changes, ...otherBrands, ...problems };
  }

  async #stage(trx, file) {
    await this.staged.copy(trx, file.rows());
    await this.staged.keepReadingsFor(trx, file.decimalMark);
    await this.staged.resolveRepeats(trx);
    return this.staged.firstProblems(trx, MAX_LISTED);
  }

  async #assertNotHalved(trx, centreId, removed) {
    const stored = await this.repository.countStock(trx, centreId);
    if (removed <= stored / 2) return;
    throw fileRefused(
      `The file would remove ${removed} of the centre's ${stored} parts. If that is meant, pass allowShrink=true or --allow-shrink. To change only the parts that it names, use PATCH or --merge.`,
    );
  }

  async #save(trx, centreId, { confirmsAll }) {
    await this.repository.applyChanges(trx, centreId, {
      renewUnchanged: !confirmsAll,
    });
    await this.centres.recordStockLoad(trx, centreId, { confirmsAll });
  }
}
