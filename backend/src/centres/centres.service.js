import { randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { foldText } from '@otobanko/shared';
import { found, Refusal } from '../common/refusal.js';
import { newToken, sha256, Vault } from '../common/secrets.js';
import { DATABASE } from '../database/database.module.js';
import { onBreach } from '../database/queries.js';
import { CentresRepository } from './centres.repository.js';

const refuseCardWithoutPage = onBreach(
  'card_payment_needs_a_page',
  () =>
    new Refusal('option_unavailable', {
      option: 'paymentMode',
      detail:
        'A centre without a payment page can only have the payment mode "none".',
    }),
);

const searchTextOf = ({ name, city, brands }) =>
  foldText([name, city, ...brands].join(' '));

const settingsOf = ({
  offersShipping,
  paymentMode,
  paymentPageUrl,
  stockUpdatedAt,
}) => ({
  offersShipping,
  paymentMode,
  hasPaymentPage: paymentPageUrl !== null,
  stockUpdatedAt,
});

@Injectable()
@Dependencies(DATABASE, CentresRepository, Vault)
export class CentresService {
  constructor(db, repository, vault) {
    this.db = db;
    this.repository = repository;
    this.vault = vault;
  }

  async get(db, id) {
    const [centre] = await this.repository.findMany(db, [id]);
    return found(centre);
  }

  findMany(db, ids) {
    return this.repository.findMany(db, ids);
  }

  tradingWith(db, businessId) {
    return this.repository.tradingWith(db, businessId);
  }

  pageActive(query) {
    return this.repository.pageActive(this.db, query);
  }

  listAll() {
    return this.repository.listRecords(this.db);
  }

  findByFeedKey(feedKey) {
    return this.repository.findRecord(this.db, {
      feedKeyHash: sha256(feedKey),
    });
  }

  /** The centre's payment page, and the secret that both sides sign with. */
  async findTerminal(db, id) {
    const terminal = await this.repository.findTerminal(db, id);
    return (
      terminal && {
        pageUrl: terminal.paymentPageUrl,
        secret: this.vault.open(terminal.sealedPaymentSecret),
      }
    );
  }

  async settings(id) {
    return settingsOf(await this.repository.findRecord(this.db, { id }));
  }

  async changeSettings(id, changes) {
    return settingsOf(await this.edit(id, changes));
  }

  /** Returns `{id, feedKey, paymentSecret}`. */
  async create(details) {
    const { keys, stored } = this.#newKeys();
    const { id } = await this.repository
      .insert(this.db, {
        ...details,
        ...stored,
        searchText: searchTextOf(details),
      })
      .catch(refuseCardWithoutPage);
    return { id, ...keys };
  }

  edit(id, changes) {
    return this.db.transaction(async trx => {
      const centre = found(
        await this.repository
          .update(trx, id, changes)
          .catch(refuseCardWithoutPage),
      );
      return this.repository.update(trx, id, {
        searchText: searchTextOf(centre),
      });
    });
  }

  /** A load that `confirmsAll` also vouches for the rows that it left unchanged. */
  recordStockLoad(trx, id, { confirmsAll }) {
    return this.repository.stampStock(trx, id, confirmsAll);
  }

  async rotateKeys(id) {
    const { keys, stored } = this.#newKeys();
    found(await this.repository.update(this.db, id, stored));
    return { id, ...keys };
  }

  #newKeys() {
    const feedKey = `feed_${newToken()}`;
    const paymentSecret = `whsec_${randomBytes(32).toString('base64')}`;
    return {
      keys: { feedKey, paymentSecret },
      stored: {
        feedKeyHash: sha256(feedKey),
        sealedPaymentSecret: this.vault.seal(paymentSecret),
      },
    };
  }
}
