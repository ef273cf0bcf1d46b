import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { idSchema, instantSchema } from '@kerbline/domain';
import * as fc from 'fast-check';
import { z } from 'zod';
import { createSortKey, decodeCursor, encodeCursor } from '../database/pagination.js';
import { formatRecord, parseRecords } from '../realtime/hubProtocol.js';
import { cursorArbitrary, hubTextArbitrary } from './faults/fuzzing/invalidValues.js';
import { FAULT_SEED, FUZZ_RUN_COUNT } from './faults/settings.js';

// A parser call costs far less than a request.
const PROPERTY_OPTIONS = { seed: FAULT_SEED, numRuns: 10 * FUZZ_RUN_COUNT };

describe('hub records', () => {
  const valueArbitrary = fc.oneof(fc.integer(), fc.string({ unit: 'binary' }), fc.constant('\u001e'));
  const messagesArbitrary = fc.array(
    fc.record({ type: fc.nat(9), arguments: fc.array(valueArbitrary) }, { noNullPrototype: true }),
  );

  test('parse to the formatted messages, wherever a frame ends', () => {
    const property = fc.property(messagesArbitrary, fc.nat(), (messages, offset) => {
      const text = messages.map((message) => formatRecord(message)).join('');
      const splitIndex = offset % (text.length + 1);

      const first = parseRecords(text.slice(0, splitIndex));
      const second = parseRecords(first.remainder + text.slice(splitIndex));

      assert.deepEqual([[...first.messages, ...second.messages], second.remainder], [messages, '']);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('parse to objects or throw a SyntaxError, for any text', () => {
    const property = fc.property(hubTextArbitrary, (text) => {
      try {
        return parseRecords(text).messages.every((message) => Object.getPrototypeOf(message) === Object.prototype);
      } catch (error) {
        return error instanceof SyntaxError;
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('cursors', () => {
  const sortKeys = [
    createSortKey('jobs.rank', z.int()),
    createSortKey('jobs.pickupAt', instantSchema),
    createSortKey('jobs.id', idSchema),
  ];
  const pickupAt = fc.date({ min: new Date('1970'), max: new Date('2999'), noInvalidDate: true });
  const rowArbitrary = fc.record({ rank: fc.maxSafeInteger(), pickupAt, id: fc.uuid() });

  test('decode to the sort values of their row', () => {
    const property = fc.property(rowArbitrary, (row) => {
      assert.deepEqual(decodeCursor(encodeCursor(row, sortKeys), sortKeys), [row.rank, row.pickupAt, row.id]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('decode to values of the expected types or fail validation, for any text', () => {
    const property = fc.property(cursorArbitrary, (cursor) => {
      try {
        const [rank, instant, id] = decodeCursor(cursor, sortKeys);
        return Number.isSafeInteger(rank) && Number.isFinite(instant.getTime()) && /^[\da-f-]{36}$/.test(id);
      } catch (error) {
        return error.fieldErrors?.cursor === 'invalid';
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
