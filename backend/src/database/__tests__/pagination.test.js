import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idSchema, instantSchema } from '@kerbline/domain';
import * as fc from 'fast-check';
import { z } from 'zod';
import { cursorArbitrary } from '../../__tests__/faults/fuzzing/invalidValues.js';
import { PARSER_PROPERTY_OPTIONS } from '../../__tests__/faults/settings.js';
import { createSortKey, decodeCursor, encodeCursor } from '../pagination.js';

const SORT_KEYS = [
  createSortKey('jobs.rank', z.int()),
  createSortKey('jobs.pickupAt', instantSchema),
  createSortKey('jobs.id', idSchema),
];
const instantArbitrary = fc.date({ min: new Date('1970'), max: new Date('2999'), noInvalidDate: true });
const rowArbitrary = fc.record({ rank: fc.maxSafeInteger(), pickupAt: instantArbitrary, id: fc.uuid() });

test('decodes a cursor to the sort values of its row', () => {
  const property = fc.property(rowArbitrary, (row) => {
    assert.deepEqual(decodeCursor(encodeCursor(row, SORT_KEYS), SORT_KEYS), [row.rank, row.pickupAt, row.id]);
  });

  fc.assert(property, PARSER_PROPERTY_OPTIONS);
});

test('decodes any text to values of the expected types, or fails validation', () => {
  const property = fc.property(cursorArbitrary, (cursor) => {
    try {
      const [rank, instant, id] = decodeCursor(cursor, SORT_KEYS);
      return Number.isSafeInteger(rank) && Number.isFinite(instant.getTime()) && /^[\da-f-]{36}$/.test(id);
    } catch (error) {
      return error.fieldErrors?.cursor === 'invalid';
    }
  });

  fc.assert(property, PARSER_PROPERTY_OPTIONS);
});
