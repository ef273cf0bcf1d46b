import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { buildEnvironment } from './support/serverProcess.js';

test('lists every missing variable in one error', () => {
  const pattern = Object.keys(buildEnvironment())
    .map((name) => `${name} is missing`)
    .join('.*');

  assert.throws(() => readConfig({}), new RegExp(pattern, 's'));
});

test('treats blank optional variables as unset', () => {
  const config = readConfig(buildEnvironment({ REDIS_URL: '', WHATSAPP_ACCESS_TOKEN: ' ', PORT: '' }));

  assert.deepEqual([config.redis, config.whatsapp, config.port], [undefined, undefined, 3000]);
});

test('requires both WhatsApp variables when one is set', () => {
  assert.throws(
    () => readConfig(buildEnvironment({ WHATSAPP_ACCESS_TOKEN: 'secret' })),
    /WHATSAPP_PHONE_NUMBER_ID is missing/,
  );
});

test('parses a list of trusted proxies', () => {
  const { trustedProxies } = readConfig(buildEnvironment({ TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8,::1' }));

  assert.deepEqual(trustedProxies, ['127.0.0.1', '10.0.0.0/8', '::1']);
});

const INVALID_VALUES = [
  ['DATABASE_URL', 'mysql://kerbline:secret@database.example.com'],
  ['DATABASE_URL', 'mysql://kerbline:50%off@database.example.com/kerbline'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['EVIDENCE_DIRECTORY', import.meta.filename],
  ['IBAN_ENCRYPTION_KEY', 'abcdef12'],
  ['STRIPE_SECRET_KEY', 'pk_live_swapped'],
  ['STRIPE_PUBLISHABLE_KEY', 'pk_live_beside_a_test_key'],
  ['SMTP_URL', 'smtps://kerbline:50%off@mail.example.com'],
  ['MAIL_FROM', 'Kerbline <jobs@example.com'],
  ['REDIS_URL', 'not a URL'],
  ['REDIS_URL', 'redis://:50%off@redis.example.com'],
  ['TRUSTED_PROXIES', '127.0.0.1, 0.0.0.0/0'],
  ['PORT', '70000'],
];

for (const [name, value] of INVALID_VALUES) {
  test(`reports ${name}=${value} as invalid without printing the value`, () => {
    assert.throws(
      () => readConfig(buildEnvironment({ [name]: value })),
      ({ message }) => message.includes(`${name} is invalid`) && !message.includes(value),
    );
  });
}
