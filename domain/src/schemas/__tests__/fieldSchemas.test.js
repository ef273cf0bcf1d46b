import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emailSchema, ibanSchema, instantSchema, nameSchema, normalizePhone, phoneSchema } from '../fieldSchemas.js';
import { jobFieldsSchema } from '../jobSchemas.js';

const IBAN = 'MT84MALT011000012345MTLCAST001S';
const SCHEMAS = {
  email: emailSchema,
  phone: phoneSchema,
  IBAN: ibanSchema,
  name: nameSchema,
  instant: instantSchema,
  'flight number': jobFieldsSchema.shape.flightNumber,
};

const ACCEPTED_INPUTS = [
  ['email', '  Luke.Borg@Example.COM ', 'luke.borg@example.com'],
  ['email', 'İNFO@example.com', 'info@example.com'],
  ['email', '\u202aluke@example.com\u202c', 'luke@example.com'],
  ['phone', '＋３５６ 7900 0142', '+35679000142'],
  ['phone', '+356 7900 0142', '+35679000142'],
  ['phone', '00356 7900-0142', '+35679000142'],
  ['phone', '(+356) 7900.0142', '+35679000142'],
  ['phone', '+44 (0)20 7946 0958', '+442079460958'],
  ['phone', '\u202a+90 532 123 45 67\u202c', '+905321234567'],
  ['IBAN', 'mt84 malt 0110 0001 2345 mtlc ast0 01s', IBAN],
  ['IBAN', 'IBAN: MT84\u00a0MALT-0110 0001\n2345 MTLC AST0 01S', IBAN],
  ['IBAN', 'İT60 X054 2811 1010 0000 0123 456', 'IT60X0542811101000000123456'],
  ['flight number', 'İb 3100', 'IB 3100'],
  ['name', ' Ġużeppi 李 🚐 ', 'Ġużeppi 李 🚐'],
];

const REJECTED_INPUTS = [
  ['email', 'luke@', 'invalid_email'],
  ['email', '  ', 'required'],
  ['phone', '7900 0142', 'invalid_phone'],
  ['phone', '+356 79', 'invalid_phone'],
  ['IBAN', 'MT84MALT011000012345MTLCAST007S', 'invalid_iban'],
  ['IBAN', 'MT84MALT0110', 'invalid_iban'],
  ['IBAN', 'GB88WEST1234569876543', 'invalid_iban'], // Passes mod-97, but is one character short for GB.
  ['name', undefined, 'required'],
  ['instant', '2027-02-30T10:00:00Z', 'invalid'],
  ['instant', '2027-01-12T10:00:00', 'invalid'],
  ['instant', '0001-01-01T00:00:00Z', 'invalid'],
];

for (const [field, input, expectedValue] of ACCEPTED_INPUTS) {
  test(`normalises the ${field} ${JSON.stringify(input)}`, () => {
    assert.equal(SCHEMAS[field].parse(input), expectedValue);
  });
}

for (const [field, input, expectedCode] of REJECTED_INPUTS) {
  test(`rejects the ${field} ${JSON.stringify(input)} with ${expectedCode}`, () => {
    assert.equal(SCHEMAS[field].safeParse(input).error.issues[0].message, expectedCode);
  });
}

test('reads a national phone number in the given country', () => {
  assert.equal(normalizePhone('0532 123 45 67', 'TR'), '+905321234567');
});
