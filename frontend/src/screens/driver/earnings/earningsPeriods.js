import { addLocalDays, getMonthRange, getWeekStart, LOCAL_DATE_FORMAT, parseLocalDate } from '@kerbline/domain';
import { i18n } from '../../../i18n';
import { formatDate } from '../../../i18n/format';

export const PERIODS = ['week', 'month', 'allTime'];

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

const EMPTY_TOTALS = {
  jobCount: 0,
  cardNet: 0,
  cashGross: 0,
  cashFees: 0,
  chargedFees: 0,
  pendingFees: 0,
  forfeitedFees: 0,
  refundedFees: 0,
};

export function getPeriodTotals(earnings, period, currency) {
  return earnings[period].find((totals) => totals.currency === currency) ?? { ...EMPTY_TOTALS, currency };
}

function listDays(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayOffset) => addLocalDays(firstDate, dayOffset));
}

/** Returns the first date of each bar. A month's bars end at `lastDate`, but there is at least a week of them. */
function listBarDates(period, today, lastDate) {
  const monthStart = getMonthRange(today).from;
  if (period === 'week') {
    return listDays(getWeekStart(today), DAYS_PER_WEEK);
  }
  if (period === 'month') {
    return listDays(monthStart, Math.max(DAYS_PER_WEEK, parseLocalDate(lastDate).date()));
  }
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    parseLocalDate(monthStart)
      .subtract(MONTHS_PER_YEAR - 1 - index, 'month')
      .format(LOCAL_DATE_FORMAT),
  );
}

const BAR_LABEL_PATTERNS = { week: 'ddd', month: 'D', allTime: 'MMM' };

/** Returns `{ date, label, amount, isCurrent }` for each day or month of `period`, including those without earnings. */
export function buildChartBars(earnings, period, currency, today) {
  const entries = earnings.series[period].filter((entry) => entry.currency === currency);
  const amountsByDate = new Map(entries.map(({ date, amount }) => [date, amount]));
  const lastDate = [today, ...amountsByDate.keys()].sort().at(-1);
  const currentDate = period === 'allTime' ? getMonthRange(today).from : today;
  return listBarDates(period, today, lastDate).map((date) => ({
    date,
    label: formatDate(date, BAR_LABEL_PATTERNS[period]),
    amount: amountsByDate.get(date) ?? 0,
    isCurrent: date === currentDate,
  }));
}

/** "11 Jan – 17 Jan", "January 2027" or "All time". */
export function formatPeriod(period, today) {
  if (period === 'week') {
    const weekStart = getWeekStart(today);
    return [weekStart, addLocalDays(weekStart, DAYS_PER_WEEK - 1)].map((date) => formatDate(date, 'D MMM')).join(' – ');
  }
  return period === 'month' ? formatDate(today, 'MMMM YYYY') : i18n.t('earnings.periods.allTime');
}
