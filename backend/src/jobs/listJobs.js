import { fetchDriverJobsPage, fetchPoolPage } from './jobListRepository.js';
import { countJobsByAttentionReason, countJobsByTab, fetchPostedJobsPage } from './postedJobRepository.js';
import { convertPoolRow, Relation, toJobView } from './visibility.js';

export async function listPool({ database, clock }, driverId, filters) {
  const { items, nextCursor } = await fetchPoolPage(database, driverId, { ...filters, after: clock.now() });
  return { items: items.map(convertPoolRow), nextCursor };
}

export async function listDriverJobs({ database }, driverId, filters) {
  const { items, nextCursor } = await fetchDriverJobsPage(database, driverId, filters);
  return { items: items.map((job) => toJobView(job, Relation.ASSIGNED_DRIVER)), nextCursor };
}

export async function listPostedJobs({ database, clock }, posterId, filters) {
  const now = clock.now();
  const [{ items, nextCursor }, tabCounts, attentionCounts] = await Promise.all([
    fetchPostedJobsPage(database, posterId, { ...filters, now }),
    countJobsByTab(database, posterId, filters.search),
    countJobsByAttentionReason(database, posterId, now),
  ]);
  return { items: items.map((job) => toJobView(job, Relation.POSTER)), nextCursor, tabCounts, attentionCounts };
}
