import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { foldText } from '@otobanko/shared';

/** What stock-clean.csv holds, as `stock()` lists it. */
export const CLEAN_STOCK = [
  '020409289B|volkswagen|Şanzıman keçesi|19.99|7',
  '04E115561H|skoda|Yağ filtresi|398.00|1200',
  '04E115561H|volkswagen|Yağ filtresi|412.50|4',
  '0CW300041N|volkswagen|Şanzıman, 7 ileri "DSG"|214500.00|1',
  '1K0698151A|volkswagen|Fren balatası takımı, ön|2349.90|14',
  '5Q0129620B|skoda|Hava filtresi|689.00|0',
  'N90813202|volkswagen|Karter tapası|8.20|250',
];

/** A Volkswagen and Škoda centre with no stock, and its side of the feed. */
export async function feedingCentre({ url, db, given }, overrides) {
  const centre = await given.centre({
    brands: ['Volkswagen', 'Škoda'],
    stock: [],
    ...overrides,
  });
  const headers = {
    authorization: `Bearer ${centre.feedKey}`,
    'content-type': 'text/csv',
  };

  const sending =
    method =>
    async (body, query = '', moreHeaders = {}) => {
      const response = await fetch(`${url}/stock${query}`, {
        method,
        body,
        headers: { ...headers, ...moreHeaders },
      });
      return { status: response.status, body: await response.json() };
    };

  return {
    ...centre,
    headers,
    replace: sending('PUT'),
    merge: sending('PATCH'),
    async stock() {
      const items = await db('stockItems')
        .where({ centreId: centre.id })
        .orderBy(['partNumber', 'brandKey']);
      return items.map(item =>
        [
          item.partNumber,
          foldText(item.brand),
          item.description,
          item.unitPrice,
          item.quantity,
        ].join('|'),
      );
    },
  };
}

/** A `PUT /stock` that the server has taken up and that has sent `start`, but has not ended. */
export async function beginUpload(url, headers, start) {
  const upload = request(`${url}/stock`, {
    method: 'PUT',
    headers: { ...headers, expect: '100-continue' },
  });
  const reply = once(upload, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  await once(upload, 'continue');
  await new Promise(resolve => upload.write(start, resolve));

  return {
    reply,
    finish() {
      upload.end();
      return reply;
    },
    cutOff() {
      reply.catch(() => {});
      upload.destroy();
    },
  };
}
