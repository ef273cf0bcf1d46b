import { keepPreviousData } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { fetchPostedJobsPage } from '../services/jobApi';
import { queryKeys } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

/** Queries one tab of the user's posted jobs. The previous result is the placeholder, so that the counts stay visible. */
export function usePostedJobs({ tab, search }) {
  const filters = search ? { tab, search } : { tab };
  return usePagedQuery({
    ...(!search && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.postedJobs(filters),
    fetchPage: (cursor) => fetchPostedJobsPage(filters, cursor),
    placeholderData: keepPreviousData,
  });
}
