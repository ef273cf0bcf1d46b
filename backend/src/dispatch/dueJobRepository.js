// Each function filters a query on `jobs` to the rows that need one action of the monitor at `now`.
// All of them read a range of an index that excludes finished jobs.
import {
  addMinutes,
  AT_RISK_MINUTES,
  CONFIRMATION_DEADLINE_MINUTES,
  JobStatus,
  REMINDER_THRESHOLDS_MINUTES,
  STILL_OPEN_ALERT_MINUTES,
} from '@kerbline/domain';
import { sql } from 'kysely';

function filterUnconfirmed(query) {
  return query.where('status', 'in', [JobStatus.TAKEN, JobStatus.PROBLEM]).where('arrivalConfirmedAt', 'is', null);
}

export function filterDueReleases(query, now) {
  return filterUnconfirmed(query).where('pickupAt', '<=', addMinutes(now, CONFIRMATION_DEADLINE_MINUTES));
}

export function filterDueReminders(query, now) {
  const conditions = REMINDER_THRESHOLDS_MINUTES.map(
    (threshold) => sql`(pickupAt <= ${addMinutes(now, threshold)}
      AND (remindedThresholdMinutes IS NULL OR remindedThresholdMinutes > ${threshold}))`,
  );
  return filterUnconfirmed(query)
    .where('pickupAt', '>', addMinutes(now, CONFIRMATION_DEADLINE_MINUTES))
    .where((builder) => builder.or(conditions));
}

export function filterDueAtRiskAlerts(query, now) {
  return query
    .where('status', '=', JobStatus.ARRIVING)
    .where('pickupAt', '<=', addMinutes(now, AT_RISK_MINUTES))
    .where('isAtRiskAlertSent', '=', false);
}

/** Excludes a job that was released within the alert's interval, because the release already notified its poster. */
export function filterDueStillOpenAlerts(query, now) {
  return query
    .where('status', '=', JobStatus.OPEN)
    .where('pickupAt', '>', now)
    .where('pickupAt', '<=', addMinutes(now, STILL_OPEN_ALERT_MINUTES))
    .where('isStillOpenAlertSent', '=', false)
    .where(sql`(releasedAt IS NULL OR releasedAt < pickupAt - INTERVAL ${STILL_OPEN_ALERT_MINUTES} MINUTE)`);
}

export function filterExpiredOffers(query, now) {
  return query.where('offerExpiresAt', '<=', now);
}

/** Skips the jobs that a request or another instance has locked. */
export function claimDueJobs(database, filterDueJobs, { now, limit }) {
  return filterDueJobs(database.selectFrom('jobs').selectAll(), now).limit(limit).forUpdate().skipLocked().execute();
}
