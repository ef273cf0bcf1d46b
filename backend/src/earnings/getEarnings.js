import {
  FeeOutcome,
  getLocalDate,
  getReportedEarnings,
  getStartOfLocalDate,
  groupBy,
  isActive,
  PaymentMethod,
} from '@kerbline/domain';
import { getPeriodBoundaries, selectPeriod } from './earningsPeriods.js';
import { sumAdjustmentsByBucket, sumJobsByBucket, sumPayouts } from './earningsRepository.js';

export const TOTAL_FIELDS = [
  'jobCount',
  'cardNet',
  'cashGross',
  'cashFees',
  'forfeitedFees',
  'refundedFees',
  'pendingFees',
  'chargedFees',
];

/** `jobGroup` has the sums of the jobs that share a status and a payment method. */
function getJobTotals(jobGroup) {
  const { jobCount, fee, paymentMethod } = jobGroup;
  if (isActive(jobGroup)) {
    return { pendingFees: fee, chargedFees: fee };
  }
  const amount = getReportedEarnings(jobGroup);
  const earningsTotals =
    paymentMethod === PaymentMethod.CARD ? { cardNet: amount } : { cashGross: amount, cashFees: fee };
  return { ...earningsTotals, jobCount, chargedFees: fee };
}

function getAdjustmentTotals({ outcome, amount }) {
  return { [outcome === FeeOutcome.FORFEITED ? 'forfeitedFees' : 'refundedFees']: amount, chargedFees: amount };
}

function sumField(entries, field) {
  return entries.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
}

function listSortedGroups(entries, getKey) {
  const groups = groupBy(entries, getKey);
  return [...groups.keys()].sort().map((key) => groups.get(key));
}

function sumByCurrency(entries) {
  return listSortedGroups(entries, ({ currency }) => currency).map((group) => ({
    currency: group[0].currency,
    ...Object.fromEntries(TOTAL_FIELDS.map((field) => [field, sumField(group, field)])),
  }));
}

function buildSeries(entries) {
  const completedEntries = entries.filter(({ jobCount }) => jobCount > 0);
  return listSortedGroups(completedEntries, ({ date, currency }) => `${date} ${currency}`).map((group) => ({
    currency: group[0].currency,
    date: group[0].date,
    amount: sumField(group, 'cardNet') + sumField(group, 'cashGross'),
  }));
}

/** The database sums the rows between consecutive `bucketDates`, so the result is small for any number of jobs. */
async function loadEntries(database, driverId, bucketDates, timeZone) {
  const bucketStarts = bucketDates.map((date) => getStartOfLocalDate(date, timeZone));
  const [jobGroups, adjustmentGroups] = await Promise.all([
    sumJobsByBucket(database, driverId, bucketStarts),
    sumAdjustmentsByBucket(database, driverId, bucketStarts),
  ]);
  const toEntry = ({ bucketIndex, currency }, totals) => ({
    date: bucketDates[bucketIndex] ?? null,
    currency,
    ...totals,
  });
  return [
    ...jobGroups.map((group) => toEntry(group, getJobTotals(group))),
    ...adjustmentGroups.map((group) => toEntry(group, getAdjustmentTotals(group))),
  ];
}

export async function getEarnings({ database, clock }, driverId, timeZone) {
  const boundaries = getPeriodBoundaries(getLocalDate(clock.now(), timeZone));
  const bucketDates = [...new Set(Object.values(boundaries).flat())].sort();
  const [entries, payouts] = await Promise.all([
    loadEntries(database, driverId, bucketDates, timeZone),
    sumPayouts(database, driverId),
  ]);
  const weekEntries = selectPeriod(entries, boundaries.week);
  const monthEntries = selectPeriod(entries, boundaries.month);
  return {
    week: sumByCurrency(weekEntries),
    month: sumByCurrency(monthEntries),
    allTime: sumByCurrency(entries),
    series: {
      week: buildSeries(weekEntries),
      month: buildSeries(monthEntries),
      allTime: buildSeries(selectPeriod(entries, boundaries.year)),
    },
    payouts,
  };
}
