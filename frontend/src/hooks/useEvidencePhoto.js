import { useQuery } from '@tanstack/react-query';
import { fetchEvidencePhoto } from '../services/evidenceApi';
import { queryKeys } from '../services/queryKeys';

const PHOTO_CACHE_TIME_MS = 60_000;

/** Queries an uploaded photo as a data URI. `size` is "thumbnail" or "full". A photo never changes. */
export function useEvidencePhoto(evidenceId, size) {
  return useQuery({
    queryKey: queryKeys.evidencePhoto(evidenceId, size),
    queryFn: () => fetchEvidencePhoto(evidenceId, size),
    staleTime: 'static',
    gcTime: PHOTO_CACHE_TIME_MS,
  });
}
