// Reads PLACES_FILE: a GeoJSON FeatureCollection whose properties are OpenStreetMap tags.
import { readFile } from 'node:fs/promises';
import { latitudeSchema, longitudeSchema, PlaceKind } from '@kerbline/domain';
import { z } from 'zod';
import { findAreaName } from './areaNames.js';

const ALIAS_TAG = /^(name:.+|(alt|short|old|official|int|loc)_name)$/;
const LODGING_TYPES = ['hotel', 'guest_house', 'hostel', 'apartment', 'motel', 'resort'];

const KIND_RULES = [
  [PlaceKind.TERMINAL, (tags) => tags.aeroway === 'terminal'],
  [PlaceKind.HOTEL, (tags) => LODGING_TYPES.includes(tags.tourism)],
  [PlaceKind.PORT, (tags) => tags.leisure === 'marina' || tags.amenity === 'ferry_terminal'],
  [PlaceKind.STATION, (tags) => tags.railway === 'station' || tags.amenity === 'bus_station'],
  [PlaceKind.STREET, (tags) => Boolean(tags.highway)],
];

const pointSchema = z.tuple([longitudeSchema, latitudeSchema], z.number()).transform(([lng, lat]) => ({ lat, lng }));
const lineSchema = z.array(pointSchema).min(2);
const linesSchema = z.array(lineSchema).min(1);

const collectionSchema = z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) });

const featureSchema = z.object({
  properties: z.looseObject({
    name: z.string().trim().min(1),
    'addr:city': z.string().trim().nullish(),
    'addr:street': z.string().trim().nullish(),
  }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: pointSchema }),
    z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
    z.object({ type: z.literal(['MultiLineString', 'Polygon']), coordinates: linesSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(linesSchema).min(1) }),
  ]),
});

// The domain configures zod to report error codes. An operator needs sentences.
const PARSE_OPTIONS = { error: z.locales.en().localeError };

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the middle vertex of a street, which lies on the road, and the mean of the vertices of anything else. */
function getRepresentativePoint(geometry, kind) {
  const points = [geometry.coordinates].flat(Infinity);
  if (kind === PlaceKind.STREET) {
    return points[Math.floor(points.length / 2)];
  }
  return { lat: getMean(points.map(({ lat }) => lat)), lng: getMean(points.map(({ lng }) => lng)) };
}

function toPlace({ properties: tags, geometry }) {
  const [kind] = KIND_RULES.find(([, isKind]) => isKind(tags)) ?? [PlaceKind.OTHER];
  const point = getRepresentativePoint(geometry, kind);
  const town = tags['addr:city'] || findAreaName(point);
  return {
    ...point,
    kind,
    name: tags.name,
    area: kind === PlaceKind.TERMINAL ? findAreaName(point) : town,
    locality: [tags['addr:street'], town].filter(Boolean).join(', '),
    aliases: Object.entries(tags)
      .filter(([key, value]) => ALIAS_TAG.test(key) && typeof value === 'string')
      .flatMap(([, value]) => value.split(';')),
  };
}

function parseOrThrow(schema, value, subject) {
  const { data, error } = schema.safeParse(value, PARSE_OPTIONS);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error([subject, path.join('.'), message].filter(Boolean).join(': '));
  }
  return data;
}

function parseFeature(feature, index) {
  const label = feature?.properties?.name || feature?.id;
  return parseOrThrow(featureSchema, feature, label ? `features[${index}] "${label}"` : `features[${index}]`);
}

/** Resolves to the places in the file at `path`. Rejects with a message that names the first invalid feature. */
export async function readPlacesFile(path) {
  try {
    const content = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
    return parseOrThrow(collectionSchema, content).features.map(parseFeature).map(toPlace);
  } catch (error) {
    throw new Error(`Cannot load PLACES_FILE "${path}": ${error.message}`, { cause: error });
  }
}
