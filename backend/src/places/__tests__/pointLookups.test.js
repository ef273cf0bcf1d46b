import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@kerbline/domain';
import { getAirports } from '../airports.js';
import { findAreaName } from '../areaNames.js';
import { findTimeZone } from '../timeZones.js';

test('names a terminal after its airport although a village is nearer than the airfield centre', () => {
  const heathrowTerminal5 = { lat: 51.4723, lng: -0.488 };

  assert.equal(findAreaName(heathrowTerminal5), 'London Heathrow Airport');
});

test('names the centre of a town beside an airport after the town', () => {
  assert.equal(findAreaName({ lat: 35.8589, lng: 14.4886 }), 'Luqa');
});

test("gives a country's own zone where a neighbour has the same rules", () => {
  assert.equal(findTimeZone({ lat: 52.37, lng: 4.9 }), 'Europe/Amsterdam');
});

test('gives a nautical zone on the open sea', () => {
  assert.equal(findTimeZone({ lat: 30, lng: -45 }), 'Etc/GMT+3');
});

const DISPUTED_AIRPORT_POINTS = { ISL: { lat: 40.977, lng: 28.815 }, NAV: { lat: 38.772, lng: 34.535 } };

for (const [iataCode, expectedPoint] of Object.entries(DISPUTED_AIRPORT_POINTS)) {
  test(`positions ${iataCode} correctly although the data packages disagree`, () => {
    const airport = getAirports().find((candidate) => candidate.iataCode === iataCode);

    assert.ok(getDistanceKm(airport, expectedPoint) < 1);
  });
}
