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

/** Keeps the poster's jobs that contain every word of `search`. */
function filterPostedJobs(query, posterId, search = '') {
  let filteredQuery = query.where('posterId', '=', posterId);
  for (const word of foldText(search).match(/\S+/g) ?? []) {
    filteredQuery = filteredQuery.where(sql`INSTR(searchText, ${word})`, '>', 0);
  }
  return filteredQuery;
}

export function fetchPostedJobsPage(database, posterId, { tab, search, now, cursor, limit }) {
  const postedJobsQuery = filterPostedJobs(selectJobsWithParties(database), posterId, search);
  const query = postedJobsQuery.where('status', 'in', STATUSES_BY_POSTED_TAB[tab]);
  const page = { cursor, limit, order: NEWEST_FIRST_TABS.includes(tab) ? 'desc' : 'asc' };
  if (!RANKED_TABS.includes(tab)) {
    return fetchPage(query, PICKUP_SORT_KEYS, page);
  }
  const rankKey = buildAttentionSortKey(now);
  return fetchPage(query.select(rankKey.expression.as(rankKey.field)), [rankKey, ...PICKUP_SORT_KEYS], page);
}

export async function countJobsByTab(database, posterId, search) {
  const rows = await filterPostedJobs(database.selectFrom('jobs'), posterId, search)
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
  return filterPostedJobs(database.selectFrom('jobs'), posterId)
    .where((builder) => builder.or(Object.values(conditions)))
    .select(counts)
    .executeTakeFirst();
}
