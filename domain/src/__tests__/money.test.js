import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  CURRENCIES,
  formatDecimalAmount,
  formatMoney,
  getReportedEarnings,
  MAX_AMOUNT,
  parseAmount,
} from '../money.js';
import { buildJob, PROPERTY_OPTIONS } from './builders.js';

const AMOUNTS_BY_TEXT = {
  15: 1500,
  15.5: 1550,
  '15,50': 1550,
  '15.': 1500,
  ',5': 50,
  0: 0,
  '1.250,00': 125000,
  '1,250.00': 125000,
  '1 250,50': 125050,
  "1'250.50": 125050,
  '1,000,000': 100000000,
  ' € 19.99 ': 1999,
  '450 TL': 45000,
};
const ERROR_CODES_BY_TEXT = {
  '': 'required',
  '1.250': 'ambiguous_amount',
  '1,250': 'ambiguous_amount',
  '-5': 'invalid_amount',
  '.': 'invalid_amount',
  '1e3': 'invalid_amount',
  '12,34,56': 'invalid_amount',
  '15 50': 'invalid_amount',
  0.125: 'invalid_amount',
  fifteen: 'invalid_amount',
};

for (const [text, amount] of Object.entries(AMOUNTS_BY_TEXT)) {
  test(`parses "${text}" as ${amount} minor units`, () => {
    assert.deepEqual(parseAmount(text), { amount });
  });
}

for (const [text, errorCode] of Object.entries(ERROR_CODES_BY_TEXT)) {
  test(`rejects the amount "${text}" with ${errorCode}`, () => {
    assert.deepEqual(parseAmount(text), { errorCode });
  });
}

test('parses every amount that formatMoney produces', () => {
  const formatOptions = fc.record({ language: fc.constantFrom('en', 'tr') });
  const property = fc.property(
    fc.nat(MAX_AMOUNT),
    fc.constantFrom(...CURRENCIES),
    formatOptions,
    (amount, currency, options) => {
      assert.deepEqual(parseAmount(formatMoney(amount, currency, options)), { amount });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('parses every amount that formatDecimalAmount produces', () => {
  const property = fc.property(fc.nat(MAX_AMOUNT), (amount) => {
    assert.deepEqual(parseAmount(formatDecimalAmount(amount)), { amount });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('returns a non-negative integer or an error code for any text', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(..."0123456789.,' -€e") });
  const property = fc.property(fc.oneof(numberLikeText, fc.string({ unit: 'binary' })), (text) => {
    const { amount, errorCode } = parseAmount(text);
    assert.ok(errorCode ?? (Number.isInteger(amount) && amount >= 0));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('formats an amount with Turkish separators', () => {
  assert.equal(formatMoney(125050, 'TRY', { language: 'tr' }), '₺1.250,50');
});

test('keeps a non-zero fraction in a compact amount', () => {
  assert.deepEqual(
    [6500, 6550].map((amount) => formatMoney(amount, 'EUR', { isCompact: true })),
    ['€65', '€65.50'],
  );
});

test('reports net earnings for a card job', () => {
  assert.equal(getReportedEarnings(buildJob({ paymentMethod: 'card', earnings: 6500, fee: 1500 })), 5000);
});

test('reports gross earnings for a cash job', () => {
  assert.equal(getReportedEarnings(buildJob({ paymentMethod: 'cash', earnings: 6500, fee: 1500 })), 6500);
});
