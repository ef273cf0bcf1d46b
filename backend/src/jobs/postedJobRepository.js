import {
  addMinutes,
  AT_RISK_MINUTES,
  AttentionReason,
  foldText,
  JobStatus,
  PostedTab,
  STATUSES_BY_POSTED_TAB,
} from '@kerbline/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { fetchPage } from '../database/pagination.js';
import { PICKUP_SORT_KEYS } from './jobListRepository.js';
import { selectJobsWithParties } from './jobRepository.js';

const NEWEST_FIRST_TABS = [PostedTab.DONE, PostedTab.CANCELLED];

// In the open tab, pickup order already puts overdue jobs first.
const RANKED_TABS = [PostedTab.ASSIGNED, PostedTab.IN_PROGRESS];

/** The SQL form of the domain's getAttentionReason, in order of priority. Each condition is a range of one index. */
function buildAttentionConditions(now) {
  return {
    [AttentionReason.PROBLEM]: sql`status = ${JobStatus.PROBLEM}`,
    [AttentionReason.AT_RISK]: sql`(status = ${JobStatus.ARRIVING} AND pickupAt <= ${addMinutes(now, AT_RISK_MINUTES)})`,
    [AttentionReason.OVERDUE]: sql`(status = ${JobStatus.OPEN} AND pickupAt <= ${now})`,
    [AttentionReason.LOCATION_MISMATCH]: sql`(status = ${JobStatus.PICKED_UP} AND mismatchEventType IS NOT NULL)`,
  };
}

function buildAttentionSortKey(now) {
  const conditions = Object.values(buildAttentionConditions(now));
  const branches = conditions.map((condition, rank) => sql`WHEN ${condition} THEN ${rank}`);
  const expression = sql`(CASE ${sql.join(branches, sql` `)} ELSE ${conditions.length} END)`;
  return { field: 'attentionRank', expression, schema: z.int() };
}

/** Selects the poster's jobs that contain every word of `search`. MySQL scans bytes faster than characters. */
function selectPostedJobs(database, posterId, search = '') {
  let query = database.selectFrom('jobs').where('posterId', '=', posterId);
  for (const word of foldText(search).match(/\S+/g) ?? []) {
    query = query.where(sql`INSTR(CAST(searchText AS BINARY), CAST(${word} AS BINARY))`, '>', 0);
  }
  return query;
}

function fetchPostedIdsPage(database, posterId, { tab, search, now, cursor, limit }) {
  const postedJobsQuery = selectPostedJobs(database, posterId, search).select(['id', 'pickupAt']);
  const query = postedJobsQuery.where('status', 'in', STATUSES_BY_POSTED_TAB[tab]);
  const page = { cursor, limit, order: NEWEST_FIRST_TABS.includes(tab) ? 'desc' : 'asc' };
  if (!RANKED_TABS.includes(tab)) {
    return fetchPage(query, PICKUP_SORT_KEYS, page);
  }
  const rankKey = buildAttentionSortKey(now);
  return fetchPage(query.select(rankKey.expression.as(rankKey.field)), [rankKey, ...PICKUP_SORT_KEYS], page);
}

/** Selects the ids first, so that a search scans the index alone and reads only the rows that match. */
export async function fetchPostedJobsPage(database, posterId, filters) {
  const { items, nextCursor } = await fetchPostedIdsPage(database, posterId, filters);
  const ids = items.map(({ id }) => id);
  const jobs = ids.length > 0 ? await selectJobsWithParties(database).where('jobs.id', 'in', ids).execute() : [];
  return { items: ids.map((id) => jobs.find((job) => job.id === id)), nextCursor };
}

export async function countJobsByTab(database, posterId, search) {
  const rows = await selectPostedJobs(database, posterId, search)
    .select(['status', database.fn.countAll().as('jobCount')])
    .groupBy('status')
    .execute();
  const countJobs = (statuses) =>
    rows.filter(({ status }) => statuses.includes(status)).reduce((sum, { jobCount }) => sum + jobCount, 0);
  return Object.fromEntries(
    Object.entries(STATUSES_BY_POSTED_TAB).map(([tab, statuses]) => [tab, countJobs(statuses)]),
  );
}

export function countJobsByAttentionReason(database, posterId, now) {
  const conditions = buildAttentionConditions(now);
  const counts = Object.entries(conditions).map(([reason, condition]) =>
    sql`COUNT(CASE WHEN ${condition} THEN 1 END)`.as(reason),
  );
  return selectPostedJobs(database, posterId)
    .where((builder) => builder.or(Object.values(conditions)))
    .select(counts)
    .executeTakeFirst();
}
