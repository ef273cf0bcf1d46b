// Arbitraries of values that are invalid, or valid only just.
import * as fc from 'fast-check';

// Characters that grow when their case changes or they are normalised, are not valid UTF-8, or mean something in SQL.
const EDGE_CASE_CHARACTERS = [
  'x',
  'ß',
  'İ',
  'ΐ',
  'ﷺ',
  '😀',
  '\ud800',
  '\u0301',
  '\u0000',
  '\u200b',
  ' ',
  "'",
  '\\',
  '%',
  '?',
  '(',
];

const EXTREME_NUMBERS = [0, -1, 0.5, 5e-324, 256, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE];
const EXTREME_TEXTS = ['', 'null', 'NaN', 'Infinity', '0x10', '__proto__', 'constructor', '+23:59', 'Etc/GMT-14'];
const EXTREME_VALUES_BY_FORMAT = {
  date: ['1970-01-01', '2999-12-31', '2027-02-30', '0000-00-00'],
  'date-time': [
    '1970-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.999999999-23:59',
    '2027-02-30T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
};

const instantArbitrary = fc.constantFrom(...EXTREME_VALUES_BY_FORMAT['date-time']);
const sortValueArbitrary = fc.oneof(instantArbitrary, fc.uuid(), fc.constantFrom(...EXTREME_NUMBERS), fc.jsonValue());

export const cursorArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  ...[
    fc.array(sortValueArbitrary, { maxLength: 4 }),
    fc.tuple(instantArbitrary, sortValueArbitrary),
    fc.tuple(sortValueArbitrary, instantArbitrary, fc.uuid()),
  ].map((arbitrary) => arbitrary.map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'))),
);

const hubMessageArbitrary = fc.record({ type: fc.nat(9), invocationId: fc.jsonValue() }, { requiredKeys: [] });

export const hubTextArbitrary = fc.string({
  maxLength: 5,
  unit: fc.oneof(
    hubMessageArbitrary.map((message) => `${JSON.stringify(message)}\u001e`),
    fc.json(),
    fc.constant('\u001e'),
    fc.string({ unit: 'binary' }),
  ),
});

function listBoundaryValues(schema) {
  const { minimum, maximum, maxLength, format, anyOf = [] } = schema;
  const limits = [minimum, maximum].filter((limit) => limit !== undefined);
  return [
    ...(schema.enum ?? []),
    ...limits.flatMap((limit) => [limit - 1, limit, limit + 1]),
    ...(schema.type === 'number' ? EXTREME_NUMBERS : []),
    ...(EXTREME_VALUES_BY_FORMAT[format] ?? []),
    ...(maxLength ? EDGE_CASE_CHARACTERS.map((character) => character.repeat(maxLength)) : []),
    ...anyOf.flatMap(listBoundaryValues),
  ];
}

/** `schema` is the JSON Schema of one field. Half of the values are at its boundaries, where it has any. */
export function createInvalidValueArbitrary(schema) {
  const anyValueArbitrary = fc.oneof(
    fc.constantFrom(undefined, null, ...EXTREME_NUMBERS, ...EXTREME_TEXTS),
    fc.string({ unit: fc.constantFrom(...EDGE_CASE_CHARACTERS), maxLength: 20, size: 'max' }),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const boundaryValues = listBoundaryValues(schema);
  return boundaryValues.length > 0
    ? fc.oneof(fc.constantFrom(...boundaryValues), anyValueArbitrary)
    : anyValueArbitrary;
}

/** Truncates `bytes`, or overwrites one of them. */
export function createCorruptBytesArbitrary(bytes) {
  const indexArbitrary = fc.nat(bytes.length - 1);
  return fc.oneof(
    indexArbitrary.map((index) => bytes.subarray(0, index)),
    fc.tuple(indexArbitrary, fc.nat(255)).map(([index, value]) => Buffer.from(bytes.with(index, value))),
  );
}
