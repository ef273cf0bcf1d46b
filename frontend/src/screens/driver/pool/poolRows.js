import { getPickupDate, groupBy } from '@kerbline/domain';

/**
 * Returns the list's rows: `{ key, date, jobCount }` for each day, followed by `{ key, job }` for its jobs.
 * With `hasNextPage`, the last day may be incomplete and has no `jobCount`.
 */
export function buildPoolRows(jobs, hasNextPage) {
  const jobsByDate = groupBy(jobs, getPickupDate);
  const dates = [...jobsByDate.keys()].sort();
  return dates.flatMap((date) => {
    const dayJobs = jobsByDate.get(date);
    const jobCount = hasNextPage && date === dates.at(-1) ? undefined : dayJobs.length;
    return [{ key: date, date, jobCount, timeZone: dayJobs[0].tz }, ...dayJobs.map((job) => ({ key: job.id, job }))];
  });
}
