import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { formatZoneName, getDeviceTimeZone } from '../i18n/format';
import { fetchNearestPlace, searchPlaces } from '../services/placeApi';
import { queryKeys } from '../services/queryKeys';
import { useDebouncedValue } from './useDebouncedValue';

function buildSearchQueryOptions(parameters) {
  return queryOptions({ queryKey: queryKeys.places(parameters), queryFn: () => searchPlaces(parameters) });
}

export function buildNearestPlaceQueryOptions({ lat, lng }) {
  return queryOptions({
    queryKey: queryKeys.places({ nearestTo: { lat, lng } }),
    queryFn: () => fetchNearestPlace({ lat, lng }),
    staleTime: 'static',
  });
}

export function useRecentPlaces() {
  return useQuery(buildSearchQueryOptions({ query: '' }));
}

/**
 * Returns a point in the region where the user works, or undefined. It needs no location permission: it is their
 * latest address, or else the place that the phone's time zone is named after.
 */
export function useDefaultOrigin() {
  const timeZone = getDeviceTimeZone();
  const { data: recentPlaces } = useRecentPlaces();
  const { data: zonePlaces } = useQuery({
    ...buildSearchQueryOptions({ query: formatZoneName(timeZone) }),
    enabled: recentPlaces?.length === 0,
  });
  return recentPlaces?.[0] ?? zonePlaces?.find(({ tz }) => tz === timeZone);
}

/**
 * Searches for `text` after a pause in typing. Each text has its own query key, so a late response cannot replace a
 * newer one. While `isCurrent` is false, `query.data` belongs to an earlier text.
 */
export function usePlaceSuggestions(text, origin) {
  const debouncedText = useDebouncedValue(text);
  const query = useQuery({
    ...buildSearchQueryOptions({ query: debouncedText, lat: origin?.lat, lng: origin?.lng }),
    placeholderData: keepPreviousData,
  });
  return { query, isCurrent: text === debouncedText && !query.isPlaceholderData };
}
