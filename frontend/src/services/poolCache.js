import { comparePoolOrder, matchesPoolFilters } from '@kerbline/domain';
import { queryKeys } from './queryKeys';

function removeJob(pages, jobId) {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== jobId) }));
}

/** A job that sorts after the loaded pages is left out: it arrives with its own page. */
function insertJob(pages, job, pageIndex) {
  return pages.map((page, index) =>
    index === pageIndex ? { ...page, items: [...page.items, job].sort(comparePoolOrder) } : page,
  );
}

function findPageIndex(pages, job) {
  return pages.findIndex(
    ({ items, nextCursor }) => !nextCursor || items.some((item) => comparePoolOrder(job, item) <= 0),
  );
}

/** Returns the pool `pages` after the `jobChanged` event `change`, or the same array if it does not affect them. */
export function applyChangeToPages(pages, { jobId, version, job }, filters) {
  const cachedJob = pages.flatMap((page) => page.items).find(({ id }) => id === jobId);
  const isListed = job !== null && matchesPoolFilters(job, filters);
  if (cachedJob?.version > version || (!cachedJob && !isListed)) {
    return pages;
  }
  const remainingPages = removeJob(pages, jobId);
  return isListed ? insertJob(remainingPages, job, findPageIndex(pages, job)) : remainingPages;
}

function updatePoolQuery(queryClient, queryKey, change) {
  const [, filters] = queryKey;
  queryClient.setQueryData(queryKey, (data) => {
    const pages = data && applyChangeToPages(data.pages, change, filters);
    // Returning undefined leaves the cache untouched.
    return pages === data?.pages ? undefined : { ...data, pages };
  });
}

/** Applies a `jobChanged` event to every cached pool list, without a request. */
export function applyPoolChange(queryClient, change) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.pools })) {
    const updateQuery = () => updatePoolQuery(queryClient, query.queryKey, change);
    updateQuery();
    if (query.state.fetchStatus === 'fetching') {
      // The response in flight may predate the change, and would overwrite it.
      query.promise.then(
        () => setTimeout(updateQuery),
        () => {},
      );
    }
  }
}
