import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { StartupError } from '../../backend/src/common/startup.js';
import { readSettings } from '../../backend/src/config/settings.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://otobanko:hunter2@db.example/otobanko',
  SMTP_URL: 'smtps://otobanko:hunter2@mail.example',
  MAIL_FROM: 'Otobanko <otobanko@distributor.example>',
  PUBLIC_URL: 'https://api.distributor.example',
  APP_SECRET: 'x'.repeat(32),
  SUPPORT_EMAIL: 'destek@distributor.example',
  PRIVACY_URL: 'https://distributor.example/kvkk',
  TRUST_PROXY: '1',
};

const WRONG = {
  DATABASE_URL: ['mysql://otobanko:hunter2@db.example'],
  SMTP_URL: [
    'mail.example',
    'https://otobanko:hunter2@mail.example',
    'smtp://',
  ],
  MAIL_FROM: ['Otobanko'],
  PUBLIC_URL: [
    'api.example',
    'http://api.example',
    'http://localhost.example',
    'https://api.example/?v=1',
    'https://api.example/#top',
  ],
  APP_SECRET: ['hunter2'.padEnd(31)],
  SUPPORT_EMAIL: ['destek'],
  PRIVACY_URL: ['http://distributor.example/kvkk', 'javascript:alert(1)'],
  TRUST_PROXY: ['true', '-1', '10.0.0.0/99', '10.0.0.1,'],
  PORT: ['http', '65536'],
  LOG_LEVEL: ['loud'],
  SEARCHES_PER_MINUTE: ['0', '1.5', 'many'],
};

const read = changes => readSettings({ ...REQUIRED, ...changes });

function refusalOf(changes) {
  try {
    read(changes);
  } catch (error) {
    assert.ok(error instanceof StartupError, error);
    return error.message;
  }
  return assert.fail(`${JSON.stringify(changes)} was taken`);
}

describe('Settings', () => {
  for (const name of Object.keys(REQUIRED)) {
    it(`need ${name}`, () => {
      for (const value of [undefined, ''])
        assert.equal(
          refusalOf({ [name]: value }),
          `The setting ${name} is missing.`,
        );
    });
  }

  for (const [name, values] of Object.entries(WRONG)) {
    it(`name a wrong ${name} in one line, without quoting it`, () => {
      for (const value of values)
        assert.match(
          refusalOf({ [name]: value }),
          new RegExp(`^The setting ${name} must (?!.*hunter2).*$`),
        );
    });
  }

  it('name every bad one at once', () => {
    assert.deepEqual(
      refusalOf({ SMTP_URL: '', APP_SECRET: 'short', TRUST_PROXY: '' }).match(
        /\b[A-Z_]{4,}/g,
      ),
      ['SMTP_URL', 'APP_SECRET', 'TRUST_PROXY'],
    );
  });

  it('allow http, and no proxy, on loopback', () => {
    for (const PUBLIC_URL of [
      'http://localhost:3000',
      'http://127.0.0.1:5173/api',
      'http://[::1]',
    ])
      assert.equal(
        read({ PUBLIC_URL: `${PUBLIC_URL}/`, TRUST_PROXY: '' }).PUBLIC_URL,
        PUBLIC_URL,
      );
  });

  it('take proxies by number or by address', () => {
    assert.equal(read({ TRUST_PROXY: '0' }).TRUST_PROXY, 0);
    assert.deepEqual(
      read({ TRUST_PROXY: 'loopback, 10.0.0.0/8, fd00::1' }).TRUST_PROXY,
      ['loopback', '10.0.0.0/8', 'fd00::1'],
    );
  });
});
