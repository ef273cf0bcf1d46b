import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { hubTextArbitrary } from '../../__tests__/faults/fuzzing/invalidValues.js';
import { PARSER_PROPERTY_OPTIONS } from '../../__tests__/faults/settings.js';
import { formatRecord, parseRecords } from '../hubProtocol.js';

const valueArbitrary = fc.oneof(fc.integer(), fc.string({ unit: 'binary' }), fc.constant('\u001e'));
const messagesArbitrary = fc.array(
  fc.record({ type: fc.nat(9), arguments: fc.array(valueArbitrary) }, { noNullPrototype: true }),
);

test('parses the formatted messages, wherever a frame ends', () => {
  const property = fc.property(messagesArbitrary, fc.nat(), (messages, offset) => {
    const text = messages.map((message) => formatRecord(message)).join('');
    const splitIndex = offset % (text.length + 1);

    const first = parseRecords(text.slice(0, splitIndex));
    const second = parseRecords(first.remainder + text.slice(splitIndex));

    assert.deepEqual([[...first.messages, ...second.messages], second.remainder], [messages, '']);
  });

  fc.assert(property, PARSER_PROPERTY_OPTIONS);
});

test('parses any text to objects, or throws a SyntaxError', () => {
  const property = fc.property(hubTextArbitrary, (text) => {
    try {
      return parseRecords(text).messages.every((message) => Object.getPrototypeOf(message) === Object.prototype);
    } catch (error) {
      return error instanceof SyntaxError;
    }
  });

  fc.assert(property, PARSER_PROPERTY_OPTIONS);
});
