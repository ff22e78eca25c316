import { ACCOUNTS } from './accounts.js';
import { backdate } from './backdate.js';
import { BUSINESSES, WAITING } from './businesses.js';
import { CENTRES } from './centres.js';
import { placeOrders } from './orders.js';

export const holdsSampleData = async db =>
  Boolean(await db('centres').first('id').where({ name: CENTRES.kuzey.name }));

export const holdsNoBusiness = async db =>
  !(await db('businesses').first('id'));

async function admitMembers(given, { kuzey, baskent, korfez }) {
  const isik = await given.member({
    ...BUSINESSES.isik,
    centres: [kuzey, baskent],
    subUserLimit: 3,
  });
  const workshop = await given.subUser(isik, { email: ACCOUNTS.sub.email });
  const anadolu = await given.member({
    ...BUSINESSES.anadolu,
    centres: [kuzey, korfez],
  });
  await given.link(
    anadolu,
    baskent,
    'reject',
    'Toptancılara satış yapmıyoruz.',
  );

  const marmara = await given.member(BUSINESSES.marmara);
  for (const { id } of [kuzey, baskent])
    await marmara.post('/links', { centreId: id });

  const demir = await given.member({ ...BUSINESSES.demir, centres: [kuzey] });
  await given.link(demir, kuzey, 'revoke', 'Vadesi geçmiş borç.');
  await given.decision(demir, 'suspend', {
    reason: 'Vergi kaydı kapanmış görünüyor.',
  });
  return { isik, workshop, anadolu };
}

async function fillQueue(given, admin) {
  const rejection = {
    reason:
      'Vergi dairesi bu vergi numarasıyla eşleşmiyor ve size telefonla ulaşamadık.',
    fields: ['taxOffice', 'phone'],
  };
  await given.decision(
    await given.applicant(BUSINESSES.yildiz),
    'reject',
    rejection,
  );

  const corrected = await given.applicant(BUSINESSES.resubmitted);
  await given.decision(corrected, 'reject', rejection);
  await admin.post(`/admin/businesses/${corrected.business.id}/notes`, {
    text: 'İki kez arandı, açan olmadı.',
  });
  await corrected.put('/applications/mine', {
    ...corrected.form,
    taxOffice: 'Sarıgazi',
    phone: BUSINESSES.demir.phone,
  });

  for (const form of WAITING) await given.applicant(form);
}

export async function loadSampleData({ given, db, inbox, mailDelivered }) {
  const began = Date.now();
  const centres = {};
  for (const [key, centre] of Object.entries(CENTRES))
    centres[key] = await given.centre(centre);
  const admin = await given.admin({ email: ACCOUNTS.admin.email });

  const members = await admitMembers(given, centres);
  await fillQueue(given, admin);
  await placeOrders(given, centres, members);
  await backdate(db, began);

  await mailDelivered();
  inbox.mails.length = 0;
}
