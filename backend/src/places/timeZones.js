// The default data set merges zones that agree since 1970, and would name Amsterdam's zone Europe/Brussels.
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

// The default cache of boundary tiles is unbounded and can grow by hundreds of megabytes.
const MAX_CACHED_TILE_COUNT = 500;
setCache({ store: new LRUCache({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns the IANA time zone at a point. */
export function findTimeZone({ lat, lng }) {
  return find(lat, lng)[0];
}
