import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addMinutes } from '../time.js';
import {
  findZonedInstants,
  getLocalDate,
  getLocalTime,
  getMonthRange,
  getStartOfLocalDate,
  getWeekStart,
  isValidTimeZone,
} from '../zonedTime.js';
import { PROPERTY_OPTIONS } from './builders.js';

const MINUTES_PER_YEAR = 525_600;

function findIsoInstants(localDate, localTime, timeZone) {
  return findZonedInstants(localDate, localTime, timeZone).map((instant) => instant.toISOString());
}

test('places midnight on the day that it starts', () => {
  const instant = '2027-01-11T23:00:00Z';

  assert.deepEqual(
    [getLocalDate(instant, 'Europe/Malta'), getLocalTime(instant, 'Europe/Malta')],
    ['2027-01-12', '00:00'],
  );
});

test('finds no instant for a local time that DST skips', () => {
  assert.deepEqual(findIsoInstants('2027-03-28', '02:30', 'Europe/Malta'), []);
});

test('finds both instants of a local time that DST repeats', () => {
  assert.deepEqual(findIsoInstants('2027-10-31', '02:30', 'Europe/Malta'), [
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
});

test('finds every instant from its local date and time', () => {
  const timeZones = fc.constantFrom(
    'Europe/Malta',
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  const property = fc.property(fc.nat(MINUTES_PER_YEAR), timeZones, (minutes, timeZone) => {
    const instant = addMinutes('2027-01-01T00:00:00Z', minutes);
    const instants = findIsoInstants(getLocalDate(instant, timeZone), getLocalTime(instant, timeZone), timeZone);
    assert.ok(instants.includes(instant.toISOString()));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('starts a day with the offset that DST set on the day before', () => {
  assert.equal(getStartOfLocalDate('2027-03-29', 'Europe/Malta').toISOString(), '2027-03-28T22:00:00.000Z');
});

test('starts a day at 01:00 where DST skips midnight', () => {
  assert.equal(getStartOfLocalDate('2018-11-04', 'America/Sao_Paulo').toISOString(), '2018-11-04T03:00:00.000Z');
});

test('assigns a Sunday to the week of the preceding Monday', () => {
  assert.equal(getWeekStart('2027-01-03'), '2026-12-28');
});

test('ends February on the 29th in a leap year', () => {
  assert.deepEqual(getMonthRange('2028-02-10'), { from: '2028-02-01', to: '2028-02-29' });
});

test('rejects an unknown time zone', () => {
  assert.equal(isValidTimeZone('Europe/Atlantis'), false);
});
