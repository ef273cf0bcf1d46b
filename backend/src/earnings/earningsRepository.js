import {
  ACTIVE_STATUSES,
  FeeOutcome,
  FeePaymentState,
  idSchema,
  instantSchema,
  JobStatus,
  MS_PER_SECOND,
} from '@kerbline/domain';
import { sql } from 'kysely';
import { createSortKey, fetchPage } from '../database/pagination.js';

const ADJUSTMENT_SORT_KEYS = [
  createSortKey('feePayments.adjustedAt', instantSchema),
  createSortKey('feePayments.id', idSchema),
];

const ADJUSTMENT_OUTCOME = sql`IF(state = ${FeePaymentState.SUCCEEDED}, ${FeeOutcome.FORFEITED}, state)`.as('outcome');

/** Selects the index of the last of the ascending instants `bucketStarts` that is not after `pickupAt`, or -1. */
function buildBucketIndex(bucketStarts) {
  const startSeconds = bucketStarts.map((instant) => instant.getTime() / MS_PER_SECOND);
  return sql`INTERVAL(TIMESTAMPDIFF(SECOND, '1970-01-01', pickupAt), ${sql.join(startSeconds)}) - 1`.as('bucketIndex');
}

function selectAdjustments(database, driverId) {
  return database
    .selectFrom('feePayments')
    .leftJoin('jobs', 'jobs.id', 'feePayments.jobId')
    .where('feePayments.driverId', '=', driverId)
    .where('adjustedAt', 'is not', null);
}

export function sumJobsByBucket(database, driverId, bucketStarts) {
  const { countAll, sum } = database.fn;
  return database
    .selectFrom('jobs')
    .select([buildBucketIndex(bucketStarts), 'currency', 'status', 'paymentMethod'])
    .select([countAll().as('jobCount'), sum('earnings').as('earnings'), sum('fee').as('fee')])
    .where('driverId', '=', driverId)
    .where('status', 'in', [JobStatus.COMPLETED, ...ACTIVE_STATUSES])
    .groupBy(['bucketIndex', 'currency', 'status', 'paymentMethod'])
    .execute();
}

export function sumAdjustmentsByBucket(database, driverId, bucketStarts) {
  return selectAdjustments(database, driverId)
    .select([buildBucketIndex(bucketStarts), 'feePayments.currency', ADJUSTMENT_OUTCOME])
    .select(database.fn.sum('amount').as('amount'))
    .groupBy(['bucketIndex', 'feePayments.currency', 'outcome'])
    .execute();
}

export function fetchAdjustmentsPage(database, driverId, page) {
  const query = selectAdjustments(database, driverId)
    .select(['feePayments.id', 'jobId', 'amount', 'feePayments.currency', ADJUSTMENT_OUTCOME])
    .select(['adjustedAt', 'adjustedAt as createdAt', 'pickupAt', 'tz', 'pickupArea', 'dropoffArea']);
  return fetchPage(query, ADJUSTMENT_SORT_KEYS, { ...page, order: 'desc' });
}

export function sumPayouts(database, driverId) {
  return database
    .selectFrom('payouts')
    .select([
      'currency',
      sql`SUM(IF(paidAt IS NULL, amount, 0))`.as('awaitingAmount'),
      sql`SUM(IF(paidAt IS NULL, 0, amount))`.as('paidAmount'),
    ])
    .where('driverId', '=', driverId)
    .groupBy('currency')
    .orderBy('currency')
    .execute();
}
