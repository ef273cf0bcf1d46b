import { isOverdue, matchesPoolFilters } from '@kerbline/domain';
import { useMemo } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { fetchPoolPage } from '../services/jobApi';
import { queryKeys } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

function usePoolQuery(filters) {
  const isUnfiltered = Object.keys(filters).length === 0;
  return usePagedQuery({
    ...(isUnfiltered && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.pool(filters),
    fetchPage: (cursor) => fetchPoolPage(filters, cursor),
    // Structural sharing compares by index. After an insertion it would copy every later job and re-render its card.
    structuralSharing: false,
  });
}

/**
 * Returns `{ jobs, query }` for `filters`. Until the backend's filtered list is loaded, as when offline,
 * `jobs` is the cached whole pool, filtered on the phone.
 */
export function usePool(filters, now) {
  const wholePoolQuery = usePoolQuery({});
  const filteredQuery = usePoolQuery(filters);
  const query = filteredQuery.items ? filteredQuery : wholePoolQuery;
  const jobs = useMemo(
    () => query.items?.filter((job) => !isOverdue(job, now) && matchesPoolFilters(job, filters)),
    [query.items, filters, now],
  );
  return { jobs, query };
}
