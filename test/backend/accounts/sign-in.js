import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { newEmail } from '../../../dev/scenario.js';
import {
  assertHas,
  assertOmits,
  granted,
  inParallel,
  outcomes,
  pluck,
  refused,
} from '../../support/suite.js';
import {
  admin,
  api,
  centre,
  db,
  elapse,
  everythingStored,
  given,
  mailsTo,
} from '../../support/world.js';

const login = answer => api.send('POST', '/auth/login', answer);
const askForCode = email =>
  api.send('POST', '/auth/code', { email, purpose: 'sign_in' });
const newAnswer = async () => given.code((await given.admin()).email);
const miss = ({ challengeId, code }) =>
  refused(
    login({
      challengeId,
      code: code.replace(/^./, digit => (Number(digit) + 1) % 10),
    }),
    'wrong_code',
  );

describe('Signing in', () => {
  it('gives each role its profile', async () => {
    const member = await given.member({ centres: [centre] });
    const people = [member, await given.subUser(member), centre.staff, admin];
    const profiles = await Promise.all(people.map(person => person.get('/me')));
    assert.deepEqual(
      profiles.map(profile => [
        profile.user.role,
        profile.business?.id,
        profile.centre?.id,
        pluck(profile.approvedCentres, 'id'),
      ]),
      [
        ['main', member.business.id, undefined, [centre.id]],
        ['sub', member.business.id, undefined, [centre.id]],
        ['centre_staff', undefined, centre.id, []],
        ['admin', undefined, undefined, []],
      ],
    );
  });

  it('takes the code as the mail writes it, once', async () => {
    const { challengeId, code } = await newAnswer();
    const answer = {
      challengeId,
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
    };
    assert.deepEqual(outcomes(await inParallel(5, () => login(answer))), {
      ok: 1,
      wrong_code: 4,
    });
  });

  it('allows five tries', async () => {
    const [lucky, unlucky] = await inParallel(2, newAnswer);
    await inParallel(4, () => miss(lucky));
    await granted(login(lucky));
    await inParallel(5, () => miss(unlucky));
    await refused(login(unlucky), 'wrong_code');
  });

  it('allows ten minutes', async () => {
    const loginAfter = async wait => {
      const answer = await newAnswer();
      await elapse(
        wait,
        db('challenges').where({ id: answer.challengeId }),
        'expiresAt',
      );
      return login(answer);
    };
    await granted(loginAfter('9 minutes'));
    await refused(loginAfter('10 minutes'), 'wrong_code');
  });

  it("keeps a code good through a stranger's requests and misses", async () => {
    const { email } = await given.admin();
    const own = await given.code(email);
    const strangers = await given.code(email);
    await refused(login({ ...strangers, code: own.code }), 'wrong_code');
    await inParallel(6, () => miss(strangers));
    await granted(login(own));
  });

  it('takes a code only for the purpose that it was sent for', async () => {
    const { email } = await given.admin();
    await refused(login(await given.code(email, 'apply')), 'wrong_code');
    const application = {
      ...(await given.application({ email })),
      ...(await given.code(email)),
    };
    await refused(api.send('POST', '/applications', application), 'wrong_code');
  });

  it('answers known and unknown addresses alike, and tells only the mailbox', async () => {
    const stranger = newEmail('nobody');
    for (const email of [admin.email, stranger]) {
      const { status, body } = await askForCode(email);
      assert.deepEqual([status, Object.keys(body)], [200, ['challengeId']]);
    }
    assert.equal((await mailsTo(stranger)).length, 1);
  });

  it('reads an address typed on a Turkish keyboard', async () => {
    const { email, user } = await given.admin({ email: 'info@isik.example' });
    const { challengeId } = await granted(askForCode(' İNFO@ISIK.EXAMPLE '));
    const session = await granted(
      login({ challengeId, code: given.lastCode(email) }),
    );
    assertHas(session.user, { id: user.id, email });
  });

  it('refuses a code that was sent before its user was deactivated', async () => {
    const member = await given.member();
    const { email, user } = await given.subUser(member);
    const answer = await given.code(email);
    await member.patch(`/subusers/${user.id}`, { active: false });
    await refused(login(answer), 'wrong_code');
  });

  it('stores no code or token as it was given', async () => {
    const { code } = await newAnswer();
    const secrets = [code, admin.accessToken, admin.refreshToken];
    const asBytes = secrets.map(secret => Buffer.from(secret).toString('hex'));
    assertOmits(await everythingStored(), ...secrets, ...asBytes);
  });
});
